import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { summarise } from '@domain/assessments/summary';
import type { Product } from '@domain/catalogue/product';
import { useProduct } from '@/features/catalogue/catalogue.api';
import { errorText } from '@/lib/error-text';
import { useAppNavigation, type Routes } from '@/lib/routes';
import { useRecord, type Local } from '@/lib/sync';
import { useReportList, type ListedReport, type Report } from './report-list.vm';
import { useDrafts } from './start.vm';

export type Origin = NonNullable<Routes['NewReport']>;

type NewReport = {
  pending?: UseQueryResult<unknown>;
  opening: boolean;
  failure?: string;
  /** The result or product that is being added, in words. */
  subject?: string;
  product?: Product | null;
  client?: Local<'clients'> | null;
  drafts: ListedReport[];
  /** Takes a draft to add to, or the id of a client to start one for. */
  open: (target: Report | string) => void;
};

export function useNewReport({ assessmentId, productId, clientId: namedClient }: Origin): NewReport {
  const navigation = useAppNavigation();
  const { start, join } = useDrafts();
  const assessment = useRecord('assessments', assessmentId);
  const clientId = assessment.data?.clientId ?? namedClient;
  const client = useRecord('clients', clientId);
  const product = useProduct(productId).data;
  const { query, listed } = useReportList(clientId);

  const result =
    assessment.data?.status === 'complete' && assessment.data.clientId ? assessment.data : undefined;
  const contents = { assessmentIds: result && [result.id], productIds: productId ? [productId] : [] };
  const { mutate, status, error } = useMutation({
    networkMode: 'always',
    mutationFn: (target: Report | string) =>
      typeof target === 'string' ? start(target, contents) : join(target, contents),
  });

  // State alone is too slow for a double tap, which would make two drafts.
  const underWay = useRef(false);
  function open(target: Report | string): void {
    if (underWay.current) return;
    underWay.current = true;
    mutate(target, {
      onSuccess: (reportId) => navigation.replace('Report', { reportId }),
      onError: () => void (underWay.current = false),
    });
  }

  const pending =
    [assessmentId && assessment, clientId && client, query].find((one) => one && !one.data) || undefined;
  const drafts = listed?.filter(({ report }) => report.status === 'draft') ?? [];
  const onlyChoice = !pending && status === 'idle' && drafts.length === 0 ? clientId : undefined;
  const openUnasked = useEffectEvent(open);
  useEffect(() => {
    if (onlyChoice) openUnasked(onlyChoice);
  }, [onlyChoice]);

  return {
    pending,
    opening: Boolean(onlyChoice) || status === 'pending' || status === 'success',
    failure: error ? errorText(error) : undefined,
    subject: product?.name ?? (result && summarise(result).headline),
    product,
    client: client.data,
    drafts,
    open,
  };
}
