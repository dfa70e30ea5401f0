import type { ReactNode } from 'react';
import type { Query } from '@/lib/queries';
import { Page, type PageProps } from '../Page';
import { Awaiting } from './Loaded';

type Props = Pick<PageProps, 'title' | 'width' | 'back'> & { query: Query<unknown> };

/** The page of a screen whose `query` has no data: loading, offline, not found or failed. */
export function LoadingPage({ query, ...page }: Props): ReactNode {
  return (
    <Page back {...page}>
      <Awaiting query={query} />
    </Page>
  );
}
