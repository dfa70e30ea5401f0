import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnswerLine } from '@domain/assessments/explain';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';

const MOST_PIPS = 7;

/** Points out of the most possible: a pip each where they can be counted, and otherwise a bar. */
function Meter({ points, most }: { points: number; most: number }): ReactNode {
  const earned = Math.max(0, points);
  const parts =
    most <= MOST_PIPS
      ? Array.from({ length: most }, (_, pip) => ({ flex: 1, on: pip < earned }))
      : [
          { flex: earned, on: true },
          { flex: most - earned, on: false },
        ];
  return (
    <View style={styles.meter}>
      {parts.map(
        ({ flex, on }, place) =>
          flex > 0 && <View key={place} style={[styles.pip, on && styles.on, { flex }]} />,
      )}
    </View>
  );
}

export function AnswersCard({ lines }: { lines: AnswerLine[] }): ReactNode {
  const { t } = useTranslation('assessments');
  if (lines.length === 0) return null;
  return (
    <Card title={t('result.answers')}>
      {lines.map(({ key, label, group, answer, points, maxPoints }, place) => (
        <Fragment key={key}>
          {group !== undefined && group !== lines[place - 1]?.group && (
            <Text variant="caption" strong heading={3} color={colors.teal} style={styles.group}>
              {group}
            </Text>
          )}
          <Row>
            <Column fill gap="none">
              <Text variant="caption" quiet>
                {label}
              </Text>
              <Text selectable>{answer}</Text>
            </Column>
            {points !== null && (
              <Row accessible role="img" aria-label={t('form.points', { count: points })} gap="sm">
                <Meter points={points} most={maxPoints} />
                <Text variant="item" style={styles.points}>
                  {points}
                </Text>
              </Row>
            )}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.md, marginBottom: -space.xs, borderTopWidth: 1, borderColor: colors.hairline },
  meter: { flexDirection: 'row', gap: 3, width: 76 },
  pip: { height: 8, borderRadius: radius.round, backgroundColor: colors.hairline },
  on: { backgroundColor: colors.teal },
  points: { minWidth: 20, textAlign: 'right' },
});
