import type { ReactNode } from 'react';
import { Grid } from '@/components/Grid';
import { Loaded } from '@/components/state/Loaded';
import { useOverview, useWaiting } from '@/features/admin/admin.api';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { OverviewHero, OverviewMetrics } from '@/features/admin/components/OverviewFigures';
import { RecentChanges, WaitingList } from '@/features/admin/components/OverviewLists';

export default function AdminOverview(): ReactNode {
  const overview = useOverview();
  const waiting = useWaiting().data;
  return (
    <ConsolePage section="Admin">
      <OverviewHero waiting={waiting} />
      <Loaded query={overview}>
        {(figures) => (
          <>
            <OverviewMetrics overview={figures} />
            <Grid min={340} most={2} gap="lg">
              <WaitingList counts={{ ...figures, ...waiting }} />
              <RecentChanges />
            </Grid>
          </>
        )}
      </Loaded>
    </ConsolePage>
  );
}
