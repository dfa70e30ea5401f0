import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Page, type PageProps } from '../Page';
import { Column, Row } from '../Stack';
import { FieldError } from './Field';
import type { Form } from './use-zod-form';

type SubmitProps<V extends FieldValues> = Omit<ButtonProps, 'onPress'> & {
  form: Form<V>;
  /** A second button, before the main one. */
  beside?: ReactNode;
  /** Points to field errors, which on a long form can be out of view. */
  long?: boolean;
};

/** The button that sends a form, under whatever went wrong last time. */
export function Submit<V extends FieldValues>({
  form,
  beside,
  long,
  fill,
  ...button
}: SubmitProps<V>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = errors.root?.message;
  return (
    <Column fill={fill}>
      {failure !== undefined && <Notice tone="severe" text={failure} />}
      {long && !failure && Object.keys(errors).length > 0 && <FieldError message={t('form.checkFields')} />}
      <Row wrap>
        {beside}
        <Button fill {...button} busy={isSubmitting} onPress={form.submit} />
      </Row>
    </Column>
  );
}

type Props<V extends FieldValues> = PageProps & { form: Form<V>; submitLabel?: string; beside?: ReactNode };

/** The frame of every full-screen form. */
export function FormPage<V extends FieldValues>({
  form,
  submitLabel,
  beside,
  children,
  ...page
}: Props<V>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      back
      width="form"
      footer={<Submit long form={form} label={submitLabel ?? t('save')} beside={beside} />}
      {...page}
    >
      {form.startAgain && (
        <Notice
          icon="history"
          text={t('form.restored')}
          action={<Button variant="text" label={t('form.startAgain')} onPress={form.startAgain} />}
        />
      )}
      {children}
    </Page>
  );
}
