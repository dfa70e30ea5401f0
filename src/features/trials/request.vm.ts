import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { criteriaFor, fitOf, type FitCriteria } from '@domain/catalogue/fit';
import type { Product } from '@domain/catalogue/product';
import { sizeLabel } from '@domain/catalogue/sizes';
import { latestMeasures, type LatestMeasures } from '@domain/clients/measures';
import type { Dealer } from '@domain/dealers/dealer';
import { id } from '@domain/schema';
import { clientRefOf } from '@domain/trials/sharing';
import { trialRequestSchema } from '@domain/trials/trial';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { ApiError } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { useMe } from '@/lib/me';
import { useAppNavigation, type Routes } from '@/lib/routes';
import { useRecord, useRecords, useRecordWriter, type Local } from '@/lib/sync';
import { useProduct } from '../catalogue/catalogue.api';
import { useDealer } from '../dealers/dealers.api';
import type { Shared } from './components/SharedDetails';
import { useTrialWriter } from './trials.api';

// The id is one of the form's values, so a retry sends the same one even after leaving the screen.
const draftSchema = trialRequestSchema.safeExtend({ id });
export type Draft = z.infer<typeof draftSchema>;

export type Opening = NonNullable<Routes['RequestTrial']>;

type Subject = {
  client?: Local<'clients'> | null;
  latest: LatestMeasures;
  criteria: FitCriteria;
  loading: boolean;
};

export function useSubject(clientId: string | null | undefined): Subject {
  const client = useRecord('clients', clientId);
  const measurements = useRecords('measurements', { clientId: clientId ?? 'none' });
  const latest = latestMeasures(measurements.data ?? []);
  return {
    client: client.data,
    latest,
    criteria: criteriaFor([], latest),
    loading: client.isLoading || measurements.isLoading,
  };
}

/** The size that Find equipment matched to this client, if it matched one. */
export function fittedSize(product: Product | undefined, criteria: FitCriteria): string {
  const fit = product && fitOf(product, criteria);
  return fit?.size && fit.verdict !== 'excluded' ? sizeLabel(fit.size) : '';
}

export type RequestModel = Subject & {
  form: Form<Draft>;
  draft: Draft;
  product?: Product;
  dealer?: Dealer;
  shared: Shared;
  isComplete: boolean;
};

export function useRequest(
  { productId, dealerId = '', clientId }: Opening,
  size: string,
  { onFieldRefused }: { onFieldRefused: () => void },
): RequestModel {
  const navigation = useAppNavigation();
  const me = useMe();
  const { send } = useTrialWriter();
  const { syncNow } = useRecordWriter();
  const [firstId] = useState(newId);

  async function onSubmit({ id: trialId, ...request }: Draft): Promise<void> {
    // A client who was added a moment ago has to reach the server first.
    if (request.clientId) await syncNow();
    await send(trialId, request).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'already_sent') form.setValue('id', newId());
      if (error instanceof ApiError && error.fields) onFieldRefused();
      throw error;
    });
    toast.done(i18n.t('trials:form.sent'));
    navigation.replace('Trials', { trialId, box: 'sent' });
  }

  const form: Form<Draft> = useZodForm({
    schema: draftSchema,
    keepAs: `trial ${productId} ${dealerId} ${clientId}`,
    defaults: {
      id: firstId,
      kind: 'trial',
      dealerId,
      productId: productId ?? null,
      size,
      clientId: clientId ?? null,
      clientRef: null,
      measures: {},
      message: '',
      preferredFrom: null,
      preferredTo: null,
      callbackPhone: '',
    },
    onSubmit,
  });

  const draft = useWatch({ control: form.control }) as Draft;
  const product = useProduct(draft.productId).data ?? undefined;
  return {
    ...useSubject(draft.clientId),
    form,
    draft,
    product,
    dealer: useDealer(draft.dealerId).data,
    shared: {
      ...draft,
      requester: me,
      productName: product?.name ?? null,
      clientRef: clientRefOf(draft.id, draft),
    },
    isComplete: draftSchema.safeParse(draft).success,
  };
}
