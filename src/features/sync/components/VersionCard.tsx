import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoment } from '@domain/dates';
import { isFinal, type Collection, type Stored } from '@domain/records/collections';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, space, tones } from '@/styles';
import { differences } from '../versions.vm';

const SIDES = [
  ['other', tones.caution],
  ['current', tones.brand],
] as const;

type Props = { collection: Collection; version: Stored; current: Stored; onRestore: () => Promise<void> };

/** Another version of a record, shown by how it differs from the current one. */
export function VersionCard({ collection, version, current, onRestore }: Props): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'versions' });
  const found = differences(collection, version, current);
  return (
    <Card gap="lg">
      <Summary
        leading={<IconTile icon="history" tone="caution" />}
        title={t('saved', { when: formatMoment(version.updatedAt) })}
        subtitle={found.length > 0 ? t('differs', { count: found.length }) : t('same')}
      />
      {found.map((difference) => (
        <Column key={difference.label} gap="sm">
          <Text strong>{difference.label}</Text>
          <Grid min={140} most={2} gap="sm">
            {SIDES.map(([side, { text, fill }]) => (
              <Column key={side} gap="none" style={[styles.side, { backgroundColor: fill }]}>
                <Text variant="caption" strong color={text}>
                  {t(side)}
                </Text>
                <Text selectable quiet={!difference[side]}>
                  {difference[side] ?? t('empty')}
                </Text>
              </Column>
            ))}
          </Grid>
        </Column>
      ))}
      <Button
        variant="outline"
        icon="history"
        label={t(isFinal(current) ? 'copy' : 'restore')}
        onPress={onRestore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, padding: space.md, borderRadius: radius.field } });
