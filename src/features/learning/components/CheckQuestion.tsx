import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '@domain/learning/course';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';

const VERDICTS = {
  right: { tone: 'good', icon: 'check-circle-outline' },
  wrong: { tone: 'caution', icon: 'lightbulb-outline' },
} as const;

/** For the learner's own benefit: the answer is neither kept nor needed to finish. */
export function CheckQuestion({ prompt, answers }: Question): ReactNode {
  const { t } = useTranslation('learning');
  const [chosen, setChosen] = useState(-1);
  const answer = answers[chosen];
  const verdict = answer?.correct ? 'right' : 'wrong';
  return (
    <View style={styles.box}>
      <Column>
        <Row gap="xs">
          <Icon name="head-question-outline" size={18} color={colors.teal} />
          <Text variant="caption" strong color={colors.teal}>
            {t('lesson.check')}
          </Text>
        </Row>
        <Text variant="item">{prompt}</Text>
        <Column role="radiogroup" aria-label={prompt} gap="sm">
          {answers.map(({ text }, place) => (
            <ChoiceRow key={place} label={text} checked={place === chosen} onPress={() => setChosen(place)} />
          ))}
        </Column>
      </Column>
      <View aria-live="polite" style={answer && styles.feedback}>
        {answer && (
          <Notice
            {...VERDICTS[verdict]}
            title={t(`lesson.${verdict}`)}
            text={answer.feedback || t(`lesson.${verdict}Body`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.lg, borderRadius: radius.button, backgroundColor: colors.page },
  feedback: { marginTop: space.md },
});
