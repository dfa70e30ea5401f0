import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import { formatDay } from '@domain/dates';
import { ActionMenu } from '@/components/ActionMenu';
import type { ButtonProps } from '@/components/Button';
import { useAppNavigation } from '@/lib/routes';
import type { Local } from '@/lib/sync';
import { joinDetails } from '@domain/text';
import { VersionsNotice } from '../../../sync/components/VersionsNotice';
import { useResultActions } from '../../result.vm';
import { DraftView } from './DraftView';
import { ResultPage } from './ResultPage';
import { ResultView } from './ResultView';

type Props = { assessment: Local<'assessments'>; client?: Local<'clients'>; all?: Local<'assessments'>[] };

export function StoredResult({ assessment, client, all }: Props): ReactNode {
  const { t } = useTranslation(['assessments', 'common']);
  const navigation = useAppNavigation();
  const { edit, menu } = useResultActions(assessment, client);
  const title = t(`result.${assessment.status}`, { name: summarise(assessment).name });
  const isDraft = assessment.status === 'draft';
  const onward: ButtonProps[] = client
    ? [
        {
          label: t('result.findEquipment'),
          icon: 'wheelchair-accessibility',
          onPress: () => navigation.navigate('Catalogue', { clientId: client.id }),
        },
        {
          label: t('result.generateReport'),
          icon: 'file-document-outline',
          onPress: () => navigation.navigate('NewReport', { assessmentId: assessment.id }),
        },
      ]
    : [];
  return (
    <ResultPage
      title={title}
      subtitle={joinDetails(client?.displayName, formatDay(assessmentDay(assessment)))}
      buttons={isDraft ? [{ label: t('common:edit'), icon: 'pencil-outline', onPress: edit }] : onward}
      actions={<ActionMenu title={title} actions={menu} />}
    >
      <VersionsNotice collection="assessments" record={assessment} />
      {isDraft ? (
        <DraftView assessment={assessment} dob={client?.dob} />
      ) : (
        <ResultView assessment={assessment} client={client} all={all} />
      )}
    </ResultPage>
  );
}
