import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { i18n } from '@/i18n';
import { ApiError } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { keptTyping } from '@/lib/kept-typing';
import { warnBeforeUnload } from '@/lib/unload-warning';
import { toast } from '../toast';

type Options<V extends FieldValues> = {
  /** The same schema that the server checks. */
  schema: ZodType<V>;
  defaults: NoInfer<DefaultValues<V>>;
  /** A failure is shown on the form, beside the fields that it names. */
  onSubmit: (values: V) => unknown;
  /** Names the form and its record. Unsaved typing is then kept when the screen is left. Never for passwords. */
  keepAs?: string;
};

export type Form<V extends FieldValues> = Pick<
  UseFormReturn<V>,
  'control' | 'setValue' | 'getValues' | 'reset'
> & {
  submit: () => Promise<void>;
  /** Set while the form shows typing kept from an earlier visit. */
  startAgain?: () => void;
};

export type FieldProps<V extends FieldValues> = {
  control: Control<V>;
  name: FieldPath<V>;
  label: string;
  hint?: string;
  optional?: boolean;
};

export function useZodForm<V extends FieldValues>({
  schema,
  defaults,
  onSubmit,
  keepAs,
}: Options<V>): Form<V> {
  const [kept, setKept] = useState(() => (keepAs ? (keptTyping.get(keepAs) as DefaultValues<V>) : undefined));
  const submitting = useRef(false);
  const { control, setValue, getValues, reset, setError, handleSubmit, subscribe, trigger } = useForm<V>({
    resolver: zodResolver(schema as ZodType<V, FieldValues>) as Resolver<V>,
    defaultValues: kept ?? defaults,
  });

  useEffect(() => {
    if (!keepAs) return undefined;
    const stopKeeping = subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && !submitting.current && keptTyping.set(keepAs, values),
    });
    const stopWarning = warnBeforeUnload(() => keptTyping.has(keepAs));
    return () => {
      stopKeeping();
      stopWarning();
      if (keptTyping.has(keepAs) && !submitting.current) toast.note(i18n.t('form.keptUnsaved'));
    };
  }, [keepAs, subscribe]);

  // react-hook-form revalidates only the edited field, which leaves a cross-field error on the other field.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, isSubmitted }) => type === 'change' && isSubmitted && void trigger(),
      }),
    [subscribe, trigger],
  );

  function showFailure(error: unknown): void {
    const named = Object.entries((error instanceof ApiError && error.fields) || {});
    const shown = named.filter(([name]) => get(getValues(), name) !== undefined);
    for (const [name, message] of shown) setError(name as FieldPath<V>, { message }, { shouldFocus: true });
    if (shown.length === 0) setError('root', { message: errorText(error) });
  }

  async function submit(): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    await handleSubmit(async (values) => {
      await onSubmit(values);
      if (keepAs) keptTyping.delete(keepAs);
      setKept(undefined);
    })().catch(showFailure);
    submitting.current = false;
  }

  function startAgain(): void {
    reset(defaults);
    if (keepAs) keptTyping.delete(keepAs);
    setKept(undefined);
  }

  return { control, setValue, getValues, reset, submit, startAgain: kept && startAgain };
}
