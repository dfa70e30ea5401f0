import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REGION_OPTIONS } from '@/components/options';
import type { DealerFields } from '@domain/dealers/dealer';
import { REGIONS } from '@domain/regions';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/use-zod-form';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { PositionMap } from '@/features/dealers/components/PositionMap';
import { usePosition } from '../dealer.vm';

export function DealerPlace({ form }: { form: Form<DealerFields> }): ReactNode {
  const { t } = useTranslation('admin');
  const { control } = form;
  const { point, place, problem, moveTo } = usePosition(form);
  const isAdjusted = place && (point?.lat !== place.lat || point.lng !== place.lng);
  return (
    <Card title={t('dealers.place')} gap="lg">
      <Grid min={240} most={2} gap="lg">
        <TextField control={control} name="address" label={t('dealers.address')} optional />
        <TextField control={control} name="suburb" label={t('dealers.suburb')} optional />
        <SelectField control={control} name="region" label={t('dealers.region')} options={REGION_OPTIONS} />
        <TextField
          control={control}
          name="postcode"
          label={t('dealers.postcode')}
          inputMode="numeric"
          hint={place ? `${place.locality}, ${REGIONS[place.region]}` : t('dealers.postcodeHint')}
        />
      </Grid>
      {problem !== undefined && <Notice tone="caution" title={problem} text={t('dealers.placeByHand')} />}
      <Field label={t('dealers.position')} hint={t('dealers.positionHint')}>
        <PositionMap position={point} onChange={moveTo} height={260} />
      </Field>
      {/* A phone's decimal keypad has no minus sign, and every latitude here needs one. */}
      <Grid min={110} most={2} gap="lg">
        <NumberField control={control} name="lat" label={t('dealers.lat')} inputMode="text" />
        <NumberField control={control} name="lng" label={t('dealers.lng')} inputMode="text" />
      </Grid>
      {isAdjusted && (
        <Row>
          <Button
            compact
            variant="tonal"
            icon="crosshairs-gps"
            label={t('dealers.recentre', { postcode: place.postcode })}
            onPress={() => moveTo(place)}
          />
        </Row>
      )}
    </Card>
  );
}
