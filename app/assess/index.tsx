import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { MissingView } from '@/components/state/ProblemView';
import { DraftForm } from '@/features/assessments/components/form/DraftForm';
import { QuickForm } from '@/features/assessments/components/form/QuickForm';
import { useOpening } from '@/features/assessments/opening.vm';
import type { ScreenProps } from '@/lib/routes';

function Opened({ route, navigation }: ScreenProps<'Assess'>): ReactNode {
  const { t } = useTranslation('assessments');
  const { opening, waitingFor } = useOpening(route.params);
  const completed = opening?.stored?.status === 'complete' ? opening.stored.id : undefined;

  useEffect(() => {
    if (completed) navigation.replace('Result', { assessmentId: completed });
  }, [completed, navigation]);

  if (completed) return null;
  if (opening)
    return opening.client || opening.stored ? (
      <DraftForm opening={opening} />
    ) : (
      <QuickForm opening={opening} />
    );
  return (
    <Page back width="form" title={t('form.untitled')}>
      {waitingFor ? <Awaiting query={waitingFor} /> : <MissingView />}
    </Page>
  );
}

export default function Assess(props: ScreenProps<'Assess'>): ReactNode {
  // A new key for each client and tool, so that no answer can carry over.
  return <Opened key={JSON.stringify(props.route.params)} {...props} />;
}
