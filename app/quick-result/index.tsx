import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assessment } from '@domain/assessments/record';
import { summarise } from '@domain/assessments/summary';
import { Page } from '@/components/Page';
import { ShellContext } from '@/components/page-context';
import { EmptyView } from '@/components/state/EmptyView';
import { toast } from '@/components/toast';
import { ResultPage } from '@/features/assessments/components/result/ResultPage';
import { ResultView } from '@/features/assessments/components/result/ResultView';
import { quickAssessments } from '@/features/assessments/quick.store';
import { useAttach } from '@/features/assessments/quick.vm';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import type { ScreenProps } from '@/lib/routes';

function Unsaved({ result }: { result: Assessment }): ReactNode {
  const { t } = useTranslation('assessments');
  const { goBack } = use(ShellContext);
  const attach = useAttach(result);
  const [picking, setPicking] = useState(false);
  return (
    <ResultPage
      title={t('result.complete', { name: summarise(result).name })}
      subtitle={t('form.quick')}
      buttons={[
        { label: t('result.editAnswers'), icon: 'pencil-outline', onPress: goBack },
        { label: t('result.attach'), icon: 'account-outline', onPress: () => setPicking(true) },
      ]}
    >
      <ResultView assessment={result} />
      {picking && (
        <ClientPicker
          onChoose={(client) => attach(client).catch(toast.failed)}
          onClose={() => setPicking(false)}
        />
      )}
    </ResultPage>
  );
}

export default function QuickResult({ route, navigation }: ScreenProps<'QuickResult'>): ReactNode {
  const { t } = useTranslation('assessments');
  const [result] = useState(() => quickAssessments.get(route.params.series)?.finished?.result);
  if (result) return <Unsaved result={result} />;
  return (
    <Page back title={t('result.untitled')}>
      <EmptyView
        icon="lightning-bolt-outline"
        title={t('result.goneTitle')}
        body={t('result.goneBody')}
        action={{ label: t('result.openTools'), onPress: () => navigation.replace('Tools') }}
      />
    </Page>
  );
}
