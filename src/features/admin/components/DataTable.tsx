import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { Option } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { useSize } from '@/lib/layout';
import { useTable } from '../table.vm';
import { Pager } from './Pager';
import type { Keyed, RowsProps } from './table-props';
import { TableCards } from './TableCards';
import { TableGrid } from './TableGrid';

type Props<T> = RowsProps<T> & {
  /** A route that answers through `queryTable`. */
  url: string;
  label: string;
  searchLabel: string;
  /** The order to start in: a column's key, with a leading minus for descending. */
  sort: string;
  /** Sent as `?show=`. The first is the default. */
  filters?: Option[];
  /** For a table that has no rows at all. */
  empty: ComponentProps<typeof EmptyView>;
};

/** The console's one table: searched, filtered, sorted and paged by the server. */
export function DataTable<T extends Keyed>({
  url,
  label,
  searchLabel,
  sort,
  filters = [],
  empty,
  columns,
  ...rowProps
}: Props<T>): ReactNode {
  const { t } = useTranslation('admin');
  const size = useSize();
  const isPhone = size === 'phone';
  const [choosingOrder, setChoosingOrder] = useState(false);
  const orders = columns.flatMap(({ title, sort: key }) =>
    key
      ? [
          { value: key, label: t('table.ascending', { title }) },
          { value: `-${key}`, label: t('table.descending', { title }) },
        ]
      : [],
  );
  const table = useTable<T>({
    url,
    sorts: [sort, ...orders.map(({ value }) => value)],
    shows: filters.map(({ value }) => value),
  });
  const { data, isPlaceholderData, isPaused } = table.query;
  const isNarrowed = table.searched !== '' || table.show !== filters[0]?.value || isPlaceholderData;
  if (data?.total === 0 && !isNarrowed && filters.length === 0) return <EmptyView {...empty} />;

  function content(): ReactNode {
    if (!data || (isPlaceholderData && isPaused)) return <Awaiting query={table.query} />;
    if (data.total === 0 && !isNarrowed) return <EmptyView {...empty} />;
    if (data.total === 0)
      return <EmptyView icon="magnify" title={t('table.noMatch')} body={t('table.noMatchBody')} />;
    const shown = {
      ...rowProps,
      label,
      rows: data.items,
      columns: columns.filter(({ desktopOnly }) => size === 'desktop' || !desktopOnly),
    };
    return (
      <>
        {isPhone ? (
          <TableCards {...shown} />
        ) : (
          <TableGrid {...shown} sort={table.sort} onSort={table.sortBy} />
        )}
        <Pager page={table.page} total={data.total} onTurn={table.turnTo} />
      </>
    );
  }

  const tabs = table.show !== undefined && (
    <Tabs label={t('table.show')} options={filters} value={table.show} onChange={table.showOnly} />
  );
  return (
    <Column style={styles.table}>
      <Row gap={isPhone ? 'xs' : 'xl'} justify="space-between">
        <Column fill style={size === 'desktop' && styles.search}>
          <SearchField label={searchLabel} value={table.typed} onChange={table.type} />
        </Column>
        {isPhone && orders.length > 0 && (
          <IconButton icon="sort" label={t('table.sortBy')} onPress={() => setChoosingOrder(true)} />
        )}
        {size === 'desktop' && tabs}
      </Row>
      {size !== 'desktop' && tabs}
      {content()}
      {choosingOrder && (
        <OptionSheet
          title={t('table.sortBy')}
          options={orders}
          value={table.sort}
          onChoose={table.sortBy}
          onClose={() => setChoosingOrder(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ table: { flexGrow: 1 }, search: { maxWidth: 420 } });
