import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { Awaiting, Loaded } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { CLIENT_TABS, type ClientTab } from '@/lib/routes/clients';
import { useRecord } from '@/lib/sync';
import { colors } from '@/styles';
import { NewAssessmentSheet } from '../../assessments/components/NewAssessmentSheet';
import { MeasurementHistory } from '../../measurements/components/MeasurementHistory';
import { ClientReports } from '../../reports/components/ClientReports';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useClientActions } from '../client-actions.vm';
import { useClientFile, type ClientFile } from '../client-file.vm';
import type { Client } from '../client-list.vm';
import { ClientHero } from './ClientHero';
import { ClientMenu } from './ClientMenu';
import { ClientProfile } from './ClientProfile';
import { AssessmentHistory, Overview } from './Overview';

type Props = { clientId: string; tab: ClientTab; onTab: (tab: ClientTab) => void };

function ArchivedNotice({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation('clients');
  const { label, onPress } = useClientActions(client).archiveOrRestore;
  return (
    <Notice
      icon="archive-outline"
      text={t('archivedNotice')}
      action={<Button variant="text" label={label} onPress={onPress} />}
    />
  );
}

export function ClientPage({ clientId, tab, onTab }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const size = useSize();
  const query = useRecord('clients', clientId);
  const fileQuery = useClientFile(clientId);
  const [assessing, setAssessing] = useState(false);

  // On desktop the list is beside this page, so it needs no title or way back.
  const header = size === 'desktop' ? {} : { back: true, title: t('one') };
  const client = query.data;
  if (!client)
    return (
      <Page {...header}>
        <Awaiting query={query} />
      </Page>
    );

  const isPhone = size === 'phone';
  const assess = { label: t('newAssessment'), onPress: () => setAssessing(true) };
  const equip = { label: t('findEquipment'), onPress: () => navigation.navigate('Catalogue', { clientId }) };
  const equipButton = <Button compact variant="outline" icon="wheelchair-accessibility" {...equip} />;
  const menu = (
    <ClientMenu client={client} file={fileQuery.data} color={isPhone ? undefined : colors.white} />
  );
  const tabs = (
    <Tabs
      label={t('tabs.label')}
      options={CLIENT_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={onTab}
    />
  );
  const panels: Record<ClientTab, (file: ClientFile) => ReactNode> = {
    overview: (file) => <Overview client={client} file={file} onAssess={assess.onPress} />,
    assessments: (file) => <AssessmentHistory client={client} file={file} onAssess={assess.onPress} />,
    measurements: (file) => <MeasurementHistory clientId={clientId} measurements={file.measurements} />,
    reports: () => <ClientReports clientId={clientId} />,
    profile: () => <ClientProfile client={client} />,
  };

  return (
    <Page
      {...header}
      actions={isPhone ? menu : equipButton}
      footer={
        isPhone && (
          <Row wrap gap="sm">
            <Button fill variant="outline" {...equip} />
            <Button fill {...assess} />
          </Row>
        )
      }
    >
      <ClientHero
        client={client}
        actions={
          !isPhone && (
            <Row gap="xs">
              <Button variant="onHero" icon="plus" {...assess} />
              {menu}
            </Row>
          )
        }
      />
      <VersionsNotice collection="clients" record={client} />
      {client.archived && <ArchivedNotice client={client} />}
      {size !== 'desktop' ? (
        tabs
      ) : (
        <Row wrap justify="space-between">
          <View style={styles.tabs}>{tabs}</View>
          {equipButton}
        </Row>
      )}
      <Loaded query={fileQuery}>{panels[tab]}</Loaded>
      {assessing && <NewAssessmentSheet clientId={clientId} onClose={() => setAssessing(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ tabs: { maxWidth: '100%' } });
