import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REGIONS } from '@domain/regions';
import { PROFESSIONS } from '@domain/terms';
import { Grid } from '@/components/Grid';
import { Loaded } from '@/components/state/Loaded';
import { useOverview, useWaiting } from '@/features/admin/admin.api';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { OverviewHero, OverviewMetrics } from '@/features/admin/components/OverviewFigures';
import { RecentChanges, WaitingList } from '@/features/admin/components/OverviewLists';
import { OverviewShares } from '@/features/admin/components/OverviewShares';

export default function AdminOverview(): ReactNode {
  const { t } = useTranslation('admin');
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
              <OverviewShares
                title={t('overview.byProfession')}
                terms={PROFESSIONS}
                counts={figures.membersByProfession}
              />
              <OverviewShares
                title={t('overview.byRegion')}
                terms={REGIONS}
                counts={figures.membersByRegion}
              />
            </Grid>
          </>
        )}
      </Loaded>
    </ConsolePage>
  );
}
