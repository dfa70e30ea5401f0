import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export type SearchFieldProps = {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
};

export function SearchField({ label, placeholder = label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('clearSearch')}
            color={colors.quiet}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
