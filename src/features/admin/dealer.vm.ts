import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StaffedDealer } from '@domain/admin/dealers';
import {
  dealerEditorSchema,
  type DealerFields,
  type Place,
  type PostcodeAnswer,
} from '@domain/dealers/dealer';
import { POSTCODE, type Point } from '@domain/dealers/geography';
import { roundTo } from '@domain/numbers';
import { countryOf } from '@domain/regions';
import type { Form } from '@/components/form/use-zod-form';
import { errorText } from '@/lib/error-text';
import { http } from '@/lib/http';
import { useRecordEditor, type RecordEditor } from './editor.vm';

const BLANK = { name: '', postcode: '', services: [], regionsServed: [], verified: true, active: true };

const pointSchema = dealerEditorSchema.pick({ lat: true, lng: true });

export function useDealerEditor(dealer?: StaffedDealer): RecordEditor<DealerFields> {
  const { t } = useTranslation('admin');
  return useRecordEditor({
    collection: 'dealers',
    savedId: dealer?.id,
    schema: dealerEditorSchema,
    getDefaults: () => dealer ?? BLANK,
    savedMessage: t('dealers.saved'),
  });
}

function movePin(setValue: Form<DealerFields>['setValue'], point: Point): void {
  for (const axis of ['lat', 'lng'] as const)
    setValue(axis, roundTo(point[axis], 5), { shouldValidate: true });
}

type Position = { point: Point | null; place?: Place; problem?: string; moveTo: (point: Point) => void };

/** The pin follows a newly typed postcode, and otherwise stays wherever it was put. */
export function usePosition({ control, setValue }: Form<DealerFields>): Position {
  const [postcode, region, lat, lng] = useWatch({ control, name: ['postcode', 'region', 'lat', 'lng'] });
  const asked = { postcode: postcode.trim(), country: region && countryOf(region) };
  const { data, error } = useQuery({
    queryKey: ['admin', 'place', asked],
    queryFn: () => http.get<PostcodeAnswer>('/dealers', asked),
    enabled: POSTCODE.test(asked.postcode) && Boolean(region),
  });
  const place = data?.place;
  const placedFor = useRef(`${asked.country} ${asked.postcode}`);

  useEffect(() => {
    if (!place || placedFor.current === `${place.country} ${place.postcode}`) return;
    placedFor.current = `${place.country} ${place.postcode}`;
    movePin(setValue, place);
  }, [place, setValue]);

  return {
    point: pointSchema.safeParse({ lat, lng }).data ?? null,
    place,
    problem: error ? errorText(error) : undefined,
    moveTo: (point) => movePin(setValue, point),
  };
}
