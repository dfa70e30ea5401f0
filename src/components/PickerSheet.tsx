import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '@/lib/queries';
import { SearchField, type SearchFieldProps } from './SearchField';
import { Sheet } from './Sheet';
import { Awaiting } from './state/Loaded';
import { Text } from './Text';

// A sheet is not virtualised, so the search field is the way to the remaining matches.
const MAX_VISIBLE_MATCHES = 40;

type Props<T> = {
  title: string;
  search?: SearchFieldProps;
  /** Undefined while `query` has no data. */
  matches: T[] | undefined;
  query?: Query<unknown>;
  onClose: () => void;
  children: (visibleMatches: T[]) => ReactNode;
};

/** A sheet for choosing from a searchable list. */
export function PickerSheet<T>({ title, search, matches, query, onClose, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = (matches?.length ?? 0) - MAX_VISIBLE_MATCHES;
  return (
    <Sheet title={title} onClose={onClose} toolbar={search && <SearchField {...search} />}>
      {!matches && query && <Awaiting query={query} rows={3} />}
      {matches && children(matches.slice(0, MAX_VISIBLE_MATCHES))}
      {matches?.length === 0 && (
        <Text quiet center>
          {t('form.noOptions')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text quiet center>
          {t('form.moreOptions', { count: hiddenCount })}
        </Text>
      )}
    </Sheet>
  );
}
