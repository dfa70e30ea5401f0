import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { toast } from '@/components/toast';
import { ReadableError } from '@/lib/api-error';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/lib/routes';
import { useRefresh } from './admin.api';
import type { ConsoleSection } from './components/ConsoleNav';
import { UPLOAD_MUTATION_KEY } from './upload.vm';

/** The ways out of an editor. One that was opened by its address has nothing behind it, so it goes to its table. */
export function useEditorExit(section: ConsoleSection): {
  leave: () => void;
  finish: (message: string) => void;
} {
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace(section));
  return {
    leave,
    finish(message) {
      toast.done(message);
      refresh();
      // A slow save can end after the admin has gone elsewhere.
      if (navigation.isFocused()) leave();
    },
  };
}

export const COLLECTION_SECTIONS = {
  products: 'AdminProducts',
  dealers: 'AdminDealers',
  courses: 'AdminCourses',
  webinars: 'AdminWebinars',
} as const;

export type RecordEditor<V extends FieldValues> = { form: Form<V>; leave: () => void };

type RecordEditorOptions<V extends FieldValues> = {
  collection: keyof typeof COLLECTION_SECTIONS;
  /** Undefined adds a record. */
  savedId: string | undefined;
  schema: ZodType<V>;
  getDefaults: () => NoInfer<DefaultValues<V>>;
  toRequestBody?: (values: V) => object;
  savedMessage: string;
};

export function useRecordEditor<V extends FieldValues>({
  collection,
  savedId,
  schema,
  getDefaults,
  toRequestBody,
  savedMessage,
}: RecordEditorOptions<V>): RecordEditor<V> {
  const { t } = useTranslation('admin');
  const queryClient = useQueryClient();
  const { leave, finish } = useEditorExit(COLLECTION_SECTIONS[collection]);
  // Generated here, so that saving again after a lost response adds no second record.
  const [id] = useState(savedId ?? newId);
  const [defaults] = useState(getDefaults);

  const form = useZodForm({
    schema,
    defaults,
    keepAs: `${collection} ${savedId}`,
    async onSubmit(values) {
      if (queryClient.isMutating({ mutationKey: UPLOAD_MUTATION_KEY }))
        throw new ReadableError(t('upload.pending'));
      await http.put(`/admin/${collection}/${id}`, toRequestBody?.(values) ?? values);
      finish(savedMessage);
    },
  });
  return { form, leave };
}
