import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/OptionSheet';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { SearchField } from '@/components/SearchField';
import { Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { CLIENT_VIEWS, type ClientView } from '@/lib/routes/clients';
import { useClientList } from '../client-list.vm';
import { ClientCard } from './ClientCard';

type Props = {
  view: ClientView;
  chosenId?: string;
  onView: (view: ClientView) => void;
  onOpen: (clientId: string) => void;
};

export function ClientList({ view, chosenId, onView, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  // A searched name stays out of the web address and the browser's history.
  const [search, setSearch] = useState('');
  const [choosingView, setChoosingView] = useState(false);
  const { query, shown } = useClientList(search, view);

  const toolbar = (
    <>
      <SearchField
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        value={search}
        onChange={setSearch}
      />
      <Row style={styles.tally}>
        <Text variant="caption" quiet fill aria-live="polite">
          {shown && t('count', { count: shown.length })}
        </Text>
        <Button
          variant="text"
          icon="swap-vertical"
          label={t(`view.${view}`)}
          name={t('view.button', { view: t(`view.${view}`) })}
          onPress={() => setChoosingView(true)}
        />
      </Row>
    </>
  );
  const nobody = search.trim() ? (
    <EmptyView icon="account-search-outline" title={t('noMatch.title')} body={t('noMatch.body')} />
  ) : (
    <EmptyView
      icon="archive-outline"
      title={t('noneInView.title')}
      body={t('noneInView.body')}
      action={{
        label: t('noneInView.action'),
        variant: 'outline',
        onPress: () => onView(view === 'archived' ? 'assessed' : 'archived'),
      }}
    />
  );

  return (
    <Page
      scroll={false}
      title={t('title')}
      toolbar={toolbar}
      actions={
        <Button
          compact
          icon="plus"
          label={t('common:add')}
          name={t('addClient')}
          onPress={() => navigation.navigate('NewClient')}
        />
      }
    >
      <PageList
        data={shown}
        // Index keys let a keystroke update the mounted rows instead of replacing them.
        keyExtractor={(_client, index) => String(index)}
        windowSize={3}
        renderItem={({ item }) => (
          <ClientCard client={item} today={today} selected={item.id === chosenId} onOpen={onOpen} />
        )}
        ListEmptyComponent={shown ? nobody : <Awaiting query={query} rows={6} />}
      />
      {choosingView && (
        <OptionSheet
          title={t('view.title')}
          options={CLIENT_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChoose={onView}
          onClose={() => setChoosingView(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ tally: { marginVertical: -10 } });
