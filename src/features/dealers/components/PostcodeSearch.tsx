import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COUNTRIES } from '@domain/regions';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { optionsOf } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';
import type { Locator, PlaceSearch } from '../locator.vm';

export type SearchProps = { locator: Locator; onSearch: (search: PlaceSearch) => void };

export function PostcodeSearch({ locator: { postcode, country }, onSearch }: SearchProps): ReactNode {
  const { t } = useTranslation(['dealers', 'common']);
  const [choosing, setChoosing] = useState(false);
  const trailing = (
    <>
      {postcode !== '' && (
        <IconButton
          icon="close"
          label={t('common:clearSearch')}
          color={colors.quiet}
          onPress={() => onSearch({ postcode: undefined })}
        />
      )}
      <Touchable
        aria-label={`${t('country')}: ${country}`}
        onPress={() => setChoosing(true)}
        style={styles.country}
      >
        <Text strong color={colors.teal}>
          {country}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.teal} />
      </Touchable>
    </>
  );
  return (
    <>
      <Input
        role="searchbox"
        aria-label={t('postcode')}
        placeholder={t('postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
        value={postcode}
        onChangeText={(typed) => onSearch({ postcode: typed.replace(/\D/g, '').slice(0, 4) || undefined })}
        leading={<Icon name="magnify" />}
        trailing={trailing}
      />
      {choosing && (
        <OptionSheet
          title={t('country')}
          options={optionsOf(COUNTRIES)}
          value={country}
          onChoose={(chosen) => onSearch({ country: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    marginRight: 2,
    borderRadius: radius.field,
  },
});
