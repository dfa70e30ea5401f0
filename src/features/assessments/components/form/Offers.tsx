import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { offeredAnswers, type Offer } from '@domain/assessments/offers';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

/** Answers that the record already holds. They are offered, and never filled in unasked. */
export function Offers({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useTranslation('assessments');
  const { accept } = useWorksheet();
  const wanted = useWorksheetState(({ entries }) =>
    offers.some(({ key }) => entries.answers[key] === undefined),
  );
  if (!wanted) return null;
  return (
    <Row wrap style={styles.offers}>
      <Column gap="none" style={styles.facts}>
        <Text strong color={colors.teal}>
          {t('form.fromRecord')}
        </Text>
        {offers.map(({ key, basis }) => (
          <Text key={key}>{basis}</Text>
        ))}
      </Column>
      <Button
        compact
        fill
        icon="check"
        label={t('form.use', { count: offers.length })}
        onPress={() => accept(offeredAnswers(offers))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  offers: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.tealTint },
  // Beside the facts the button keeps its own width. On a line of its own it fills it.
  facts: { flexGrow: 40, flexShrink: 1 },
});
