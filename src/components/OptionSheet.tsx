import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fold, matcher } from '@domain/text';
import { ChoiceRow } from './ChoiceRow';
import type { Option } from './options';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

const SEARCH_FROM = 10;
const MOST_SHOWN = 60;

type Props<T extends string | number> = {
  title: string;
  options: Option<T>[];
  value?: T | null;
  onChoose: (value: T) => void;
  onClose: () => void;
};

export function OptionSheet<T extends string | number>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matcher(query);
  const found = options.filter(({ label, detail = '' }) => matches(fold(`${label} ${detail}`)));
  const search = options.length >= SEARCH_FROM && (
    <SearchField label={t('search')} value={query} onChange={setQuery} />
  );
  return (
    <Sheet title={title} onClose={onClose} toolbar={search}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </Column>
      {found.length === 0 && (
        <Text quiet center>
          {t('form.noOptions')}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text quiet center>
          {t('form.moreOptions', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
