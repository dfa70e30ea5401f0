import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { LoadingPage } from '@/components/state/LoadingPage';
import { id as idSchema } from '@domain/schema';
import { FormPage } from '@/components/form/FormPage';
import { Page } from '@/components/Page';
import { MissingView } from '@/components/state/ProblemView';
import { useSize } from '@/lib/layout';
import { useAdminRecord } from '../admin.api';

type Props<T> = { url: string; id: string; title: string; children: (record?: T) => ReactNode };

function Existing<T>({ url, id, title, children }: Props<T>): ReactNode {
  const record = useAdminRecord<T>(`${url}/${id}`);
  if (record.data) return children(record.data);
  return <LoadingPage width="form" title={title} query={record} />;
}

/** Gives an editor its record, or nothing when the id is `new`. */
export function EditorOf<T>(props: Props<T>): ReactNode {
  if (props.id === 'new') return props.children();
  if (idSchema.safeParse(props.id).success) return <Existing {...props} />;
  return (
    <Page>
      <MissingView />
    </Page>
  );
}

/** A form with cards that stand beside it on desktop, and after it on smaller screens. */
export function EditorPage<V extends FieldValues>({
  side,
  children,
  ...page
}: ComponentProps<typeof FormPage<V>> & { side: ReactNode }): ReactNode {
  const isDesktop = useSize() === 'desktop';
  return (
    <FormPage {...page} aside={isDesktop && side}>
      {children}
      {!isDesktop && side}
    </FormPage>
  );
}
