import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POSTCODE } from '@domain/dealers/geography';
import { COUNTRIES } from '@domain/regions';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { ApiError } from '@/lib/api-error';
import type { SearchProps } from './PostcodeSearch';

function Line({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} />
      <Text role="status" variant="caption" quiet fill>
        {text}
      </Text>
      {children}
    </Row>
  );
}

/** Says what the order of the list rests on, and offers the next best thing. */
export function SearchStatus({
  locator: { postcode, place, namesake, position },
  onSearch,
}: SearchProps): ReactNode {
  const { t } = useTranslation(['dealers', 'common']);
  if (place) {
    return (
      <Line icon="map-marker-radius-outline" text={t('distancesFrom', { locality: place.locality })}>
        {namesake && (
          <Button
            variant="text"
            label={t('namesake', { postcode, country: namesake.country })}
            onPress={() => onSearch({ country: namesake.country })}
          />
        )}
      </Line>
    );
  }
  if (postcode) return !POSTCODE.test(postcode) && <Line icon="dialpad" text={t('fourDigits')} />;
  const failed = position.status === 'denied' || position.status === 'unavailable';
  return (
    <Line icon={failed ? 'crosshairs-off' : 'crosshairs-gps'} text={t(`position.${position.status}`)}>
      {failed && <Button variant="text" label={t('common:retry')} onPress={position.retry} />}
    </Line>
  );
}

/** What stands in for a list without dealers. */
export function NoDealers({ locator: { awaited, country }, onSearch }: SearchProps): ReactNode {
  const { t } = useTranslation('dealers');
  if (!awaited) return <EmptyView icon="storefront-outline" title={t('noneTitle')} body={t('noneBody')} />;
  if (!(awaited.error instanceof ApiError) || awaited.error.code !== 'unknown_postcode')
    return <Awaiting query={awaited} />;
  const other = country === 'AU' ? 'NZ' : 'AU';
  return (
    <Column>
      <Notice tone="severe" title={t('unknownPostcode')} text={awaited.error.message} />
      <Button
        variant="outline"
        label={t('switchCountry', { country: COUNTRIES[other] })}
        onPress={() => onSearch({ country: other })}
      />
    </Column>
  );
}
