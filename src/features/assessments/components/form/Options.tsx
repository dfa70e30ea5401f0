import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { chosen } from '@domain/assessments/answers';
import type { Answer, Choice, ChoiceItem } from '@domain/assessments/instrument';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/styles';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

const NUMBER_KEYS = 9;

function KeyCap({ itemKey, digit }: { itemKey: string; digit: number }): ReactNode {
  const live = useWorksheetState(({ current }) => current === itemKey);
  return (
    <Text
      aria-hidden
      variant="caption"
      center
      quiet
      style={[styles.key, live && styles.liveKey, digit > NUMBER_KEYS && styles.noKey]}
    >
      {digit}
    </Text>
  );
}

type OptionRowProps = { item: ChoiceItem; option: Choice; checked: boolean; mark?: string };

function OptionRow({ item, option, checked, mark }: OptionRowProps): ReactNode {
  const { t } = useTranslation('assessments');
  const { press } = useWorksheet();

  const { label, detail, points } = option;
  const worth = points !== undefined && t('form.points', { count: points });
  return (
    <ChoiceRow
      role={item.kind === 'one' ? 'radio' : 'checkbox'}
      aria-label={[label, detail, worth, mark].filter(Boolean).join(', ')}
      label={label}
      detail={detail}
      checked={checked}
      onPress={() => press(item, option)}
      trailing={
        <>
          {mark !== undefined && (
            <Text variant="caption" strong style={styles.mark}>
              {mark}
            </Text>
          )}
          {points !== undefined && (
            <Text variant="item" quiet style={styles.points}>
              {points}
            </Text>
          )}
        </>
      }
    />
  );
}

type Props = { item: ChoiceItem; lastTime?: Answer; onRecord?: Answer; keyed?: boolean };

export function Options({ item, lastTime, onRecord, keyed }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const answer = useWorksheetState(({ entries }) => entries.answers[item.key]);
  const chosenOptions = chosen(item, answer);

  function markOf(option: Choice): string | undefined {
    if (option.key === onRecord) return t('form.onRecord');
    return chosen(item, lastTime).includes(option) ? t('form.lastTime') : undefined;
  }
  return (
    <Column
      gap="sm"
      role={item.kind === 'one' ? 'radiogroup' : undefined}
      aria-label={item.kind === 'one' ? item.label : undefined}
    >
      {item.options.map((option, place) => {
        const row = (
          <OptionRow
            key={option.key}
            item={item}
            option={option}
            checked={chosenOptions.includes(option)}
            mark={markOf(option)}
          />
        );
        return keyed && Platform.OS === 'web' ? (
          <Row key={option.key}>
            <KeyCap itemKey={item.key} digit={place + 1} />
            <View style={styles.fill}>{row}</View>
          </Row>
        ) : (
          row
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  key: {
    width: 26,
    paddingVertical: 3,
    borderRadius: 7,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.hairline,
  },
  liveKey: { borderColor: colors.teal, color: colors.teal, backgroundColor: colors.tealMist },
  noKey: { opacity: 0 },
  mark: {
    flexShrink: 0,
    fontSize: 12,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.field,
    color: tones.neutral.text,
    backgroundColor: tones.neutral.fill,
  },
  points: { flexShrink: 0 },
});
