import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { MissingView } from '@/components/state/ProblemView';

export default function NotFound(): ReactNode {
  return (
    <Page>
      <MissingView />
    </Page>
  );
}
