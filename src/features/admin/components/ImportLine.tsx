import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportRow } from '@domain/admin/imports';
import { Grid } from '@/components/Grid';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/styles';

export const OUTCOME_LOOKS = {
  added: { icon: 'plus', tone: 'good' },
  changed: { icon: 'pencil-outline', tone: 'brand' },
  unchanged: { icon: 'equal', tone: 'neutral' },
  refused: { icon: 'alert-circle-outline', tone: 'severe' },
} as const;

/** One line of a file: what it sets, what it replaces, or why it is refused. */
export function ImportLine({
  row: { line, outcome, name, changes, problems },
}: {
  row: ImportRow;
}): ReactNode {
  const { t } = useTranslation('admin');
  // A new record's title already shows its name and SKU.
  const shown = changes.filter(({ column }) => outcome === 'changed' || !['SKU', 'Name'].includes(column));
  return (
    <Column gap="sm" role="group" aria-label={t('imports.line', { line })} style={styles.line}>
      <Row>
        <View>
          <Pill label={t('imports.line', { line })} tone={OUTCOME_LOOKS[outcome].tone} />
        </View>
        <Text strong fill>
          {name}
        </Text>
      </Row>
      {outcome === 'refused' ? (
        problems.map((problem) => (
          <Text key={problem} color={colors.danger}>
            {problem}
          </Text>
        ))
      ) : (
        <Grid min={140} most={5}>
          {shown.map(({ column, from, to }) => (
            <Column key={column} gap="none">
              <Text variant="caption" quiet>
                {column}
              </Text>
              <Text numberOfLines={4}>{to || t('imports.blank')}</Text>
              {outcome === 'changed' && (
                <Text variant="caption" quiet numberOfLines={4}>
                  {from ? t('imports.was', { from }) : t('imports.wasBlank')}
                </Text>
              )}
            </Column>
          ))}
        </Grid>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.md } });
