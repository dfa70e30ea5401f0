import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fold, matcher } from '@domain/text';
import { ChoiceRow } from './ChoiceRow';
import type { Option } from './options';
import { PickerSheet } from './PickerSheet';
import { Column } from './Stack';

const SEARCH_FROM = 10;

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
  const found = options.filter(({ label, detail = '', keywords = '' }) =>
    matches(fold(`${label} ${detail} ${keywords}`)),
  );
  const search =
    options.length >= SEARCH_FROM ? { label: t('search'), value: query, onChange: setQuery } : undefined;

  return (
    <PickerSheet title={title} search={search} matches={found} onClose={onClose}>
      {(visibleOptions) => (
        <Column role="radiogroup" aria-label={title} gap="sm">
          {visibleOptions.map((option) => (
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
      )}
    </PickerSheet>
  );
}
