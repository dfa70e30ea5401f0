import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Split } from '@/components/Split';
import { EmptyView } from '@/components/state/EmptyView';
import { TrialDetail } from '@/features/trials/components/TrialDetail';
import { TrialList } from '@/features/trials/components/TrialList';
import { useTrialsModel } from '@/features/trials/trials.vm';
import type { ScreenProps } from '@/lib/routes';

export default function Trials(screen: ScreenProps<'Trials'>): ReactNode {
  const { t } = useTranslation('trials');
  const model = useTrialsModel(screen);
  const { shownId } = model;
  return (
    <Split
      list={<TrialList model={model} />}
      detail={shownId && <TrialDetail key={shownId} trialId={shownId} />}
      placeholder={
        <Page>
          <EmptyView icon="message-text-outline" title={t('empty.pickTitle')} body={t('empty.pickBody')} />
        </Page>
      }
    />
  );
}
