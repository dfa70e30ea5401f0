import type { ReactNode } from 'react';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stack';
import { CpdCard } from '@/features/cpd/components/CpdCard';
import { Greeting } from '@/features/home/components/Greeting';
import { NeedsAttention } from '@/features/home/components/NeedsAttention';
import { RecentClients } from '@/features/home/components/RecentClients';
import { Shortcuts } from '@/features/home/components/Shortcuts';
import { NextWebinarCard } from '@/features/webinars/components/NextWebinarCard';
import { useSize } from '@/lib/layout';

export default function Home(): ReactNode {
  const isPhone = useSize() === 'phone';
  return (
    <Page>
      <Greeting />
      <Shortcuts />
      <Grid min={380} most={2} gap="lg">
        <NeedsAttention most={isPhone ? 3 : 6} />
        <Column>
          <Grid min={132} most={2}>
            <CpdCard />
            <NextWebinarCard />
          </Grid>
          {!isPhone && <RecentClients />}
        </Column>
      </Grid>
    </Page>
  );
}
