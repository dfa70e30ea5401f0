import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matcher } from '@domain/text';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { REPORTS_SHOWN, type ReportsShown } from '@/lib/routes/reports';
import { useReportList } from '../report-list.vm';
import { NoReports } from './NoReports';
import { ReportCard } from './ReportCard';

const COLUMNS = { phone: 1, tablet: 2, desktop: 3 };

type Props = { show: ReportsShown; onShow: (show: ReportsShown) => void };

export function ReportList({ show, onShow }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const today = useToday();
  const columns = COLUMNS[useSize()];
  // A searched name stays out of the web address and the browser's history.
  const [search, setSearch] = useState('');
  const [choosing, setChoosing] = useState(false);
  const { query, listed } = useReportList();
  const matches = matcher(search);
  const shown = listed?.filter(
    ({ report, searchText }) => (show === 'all' || report.status === show) && matches(searchText),
  );

  const searchField = (
    <SearchField
      label={t('search')}
      placeholder={t('searchPlaceholder')}
      value={search}
      onChange={setSearch}
    />
  );
  const options = REPORTS_SHOWN.map((value) => ({ value, label: t(`show.${value}`) }));
  const tabs = <Tabs label={t('show.label')} options={options} value={show} onChange={onShow} />;
  const Toolbar = columns === 1 ? Column : Row;
  const nothing = listed?.length ? (
    <EmptyView icon="file-search-outline" title={t('noMatch.title')} body={t('noMatch.body')} />
  ) : (
    <NoReports onStart={() => setChoosing(true)} />
  );

  return (
    <Page
      scroll={false}
      title={t('title')}
      actions={
        <Button
          compact
          icon="plus"
          label={t(columns === 1 ? 'newShort' : 'new')}
          name={t('new')}
          onPress={() => setChoosing(true)}
        />
      }
      toolbar={
        listed?.length !== 0 && (
          <Toolbar>
            <Column fill={columns > 1}>{searchField}</Column>
            {tabs}
          </Toolbar>
        )
      }
    >
      <PageList
        key={columns}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.row : undefined}
        data={shown}
        renderItem={({ item }) => (
          <View style={columns > 1 && [styles.cell, { width: `${100 / columns}%` }]}>
            <ReportCard report={item.report} clientName={item.clientName} today={today} />
          </View>
        )}
        ListEmptyComponent={listed ? nothing : <Awaiting query={query} />}
      />
      {choosing && (
        <ClientPicker
          onClose={() => setChoosing(false)}
          onChoose={({ id }) => navigation.navigate('NewReport', { clientId: id })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -6 }, cell: { paddingHorizontal: 6 } });
