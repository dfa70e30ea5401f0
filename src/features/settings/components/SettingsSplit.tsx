import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { Split } from '@/components/Split';
import { useAppNavigation } from '@/lib/routes';
import { space } from '@/styles';
import { useSettingsPages, type SettingsPage } from '../pages.vm';
import { SettingRow } from './SettingRow';

/** On desktop, a page of Settings stands beside the list of its siblings. */
export function SettingsSplit({ open, children }: { open: SettingsPage; children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const list = (
    <Page title={t('title')} scroll={false}>
      <PageList
        data={useSettingsPages()}
        keyExtractor={({ page }) => page}
        renderItem={({ item: { page, ...signpost } }) => (
          <Card selected={page === open} style={styles.card} onPress={() => navigation.replace(page)}>
            <SettingRow {...signpost} />
          </Card>
        )}
      />
    </Page>
  );
  return <Split list={list} detail={children} placeholder={null} />;
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
