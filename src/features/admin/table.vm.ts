import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { TABLE_PAGE_SIZE, type TablePage } from '@domain/admin/table';
import { http } from '@/lib/http';
import type { TableParams } from '@/lib/routes/admin';

const TYPING_PAUSE_MS = 200;

type TableRoute = { Table: TableParams };

type Choices = { url: string; /** The first of each is the default. */ sorts: string[]; shows: string[] };

export type TableState<Row> = {
  query: UseQueryResult<TablePage<Row>>;
  typed: string;
  searched: string;
  sort?: string;
  show?: string;
  page: number;
  type: (text: string) => void;
  sortBy: (sort: string) => void;
  showOnly: (show: string) => void;
  turnTo: (page: number) => void;
};

/** A table's state lives in the web address, so that Back, a reload and a shared link all return to it. */
export function useTable<Row>({ url, sorts, shows }: Choices): TableState<Row> {
  const navigation = useNavigation<NavigationProp<TableRoute>>();
  const params = useRoute<RouteProp<TableRoute>>().params ?? {};
  const searched = params.q ?? '';
  const sort = sorts.find((known) => known === params.sort) ?? sorts[0];
  const show = shows.find((known) => known === params.show) ?? shows[0];
  const page = /^[1-9]\d{0,4}$/.test(params.page ?? '') ? Number(params.page) : 1;
  const [typing, setTyping] = useState<string>();

  const asked = { q: searched, sort, show, after: (page - 1) * TABLE_PAGE_SIZE };
  const query = useQuery({
    queryKey: ['admin', url, asked],
    queryFn: () => http.get<TablePage<Row>>(url, asked),
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (typing === undefined) return undefined;
    const timer = setTimeout(() => {
      navigation.setParams({ q: typing || undefined, page: undefined });
      setTyping(undefined);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing, navigation]);

  // Dealing with the last row of the last page leaves that page empty.
  const pastTheEnd = page > 1 && !query.isPlaceholderData && query.data?.items.length === 0;
  useEffect(() => {
    if (pastTheEnd) navigation.setParams({ page: undefined });
  }, [pastTheEnd, navigation]);

  return {
    query,
    typed: typing ?? searched,
    searched,
    sort,
    show,
    page,
    type: setTyping,
    sortBy: (next) => navigation.setParams({ sort: next, page: undefined }),
    showOnly: (next) => navigation.setParams({ show: next, page: undefined }),
    turnTo: (next) => navigation.setParams({ page: next > 1 ? String(next) : undefined }),
  };
}
