import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { answerText, isAnswered, pointsOf } from '@domain/assessments/answers';
import { itemText } from '@domain/assessments/explain';
import type { Answer, Answers, Item } from '@domain/assessments/instrument';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Summary } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/styles';
import { joinDetails } from '@domain/text';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';
import { SkinCheck } from '../skin/SkinCheck';
import { Detail } from './Detail';
import { Options } from './Options';
import { TypedAnswer } from './TypedAnswer';

type Props = { item: Item; position: string; lastTime?: Answers; onRecord?: Answer; keyed?: boolean };

function Folded({ item }: { item: Item }): ReactNode {
  const { open } = useWorksheet();
  const answer = useWorksheetState(({ entries }) => itemText(item, entries.answers));
  const points = useWorksheetState(({ entries }) => pointsOf(item, entries.answers));
  return (
    <Card onPress={() => open(item.key)} style={styles.folded}>
      <Summary
        title={item.label}
        subtitle={answer}
        leading={<Icon name="check-circle" size={24} color={colors.teal} />}
        trailing={points !== null && <Text variant="item">{points}</Text>}
      />
    </Card>
  );
}

/** Under an answer that may not be the last word, since the form cannot know when to move on. */
function Next({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('assessments');
  const { moveOn } = useWorksheet();
  const shown = useWorksheetState(
    ({ current, entries }) => current === item.key && isAnswered(item, entries.answers),
  );
  const problem = useWorksheetState(({ evaluation }) => evaluation.problems[item.key]);
  if (problem) return <FieldError message={problem} />;
  return (
    shown && (
      <Button variant="tonal" icon="arrow-down" label={t('form.next')} onPress={() => moveOn(item.key)} />
    )
  );
}

function Unfolded({ item, position, lastTime, onRecord, keyed }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const { markNotTestable } = useWorksheet();
  const isTyped = item.kind === 'number' || item.kind === 'text';
  const before = lastTime?.[item.key];
  const prompt = [item.prompt, item.kind === 'several' && t('form.tickAll')].filter(Boolean).join(' ');
  const details = (following: boolean): ReactNode =>
    item.details
      ?.filter(({ onlyWith }) => Boolean(onlyWith) === following)
      .map((field) => <Detail key={field.key} field={field} />);
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" quiet>
          {joinDetails(position, item.group)}
        </Text>
        <Text variant="section" heading={2}>
          {item.label}
        </Text>
        {prompt !== '' && <Text quiet>{prompt}</Text>}
      </Column>
      {'options' in item && (
        <>
          {details(false)}
          <Options item={item} lastTime={before} onRecord={onRecord} keyed={keyed} />
          {details(true)}
          {item.mayBeUntestable && (
            <Row>
              <Button
                variant="text"
                icon="cancel"
                label={t('form.notTestable')}
                onPress={() => markNotTestable(item)}
              />
            </Row>
          )}
        </>
      )}
      {item.kind === 'sites' && <SkinCheck lastTime={lastTime} />}
      {isTyped ? <TypedAnswer item={item} /> : <Next item={item} />}
      {isTyped && before !== undefined && (
        <Text variant="caption" quiet>
          {t('form.lastTimeWas', { answer: answerText(item, before) })}
        </Text>
      )}
    </Card>
  );
}

/** One item. A choice folds to a line once it is answered and the form has moved on. */
export function ItemSection(props: Props): ReactNode {
  const { item } = props;
  const folds = item.kind !== 'number' && item.kind !== 'text';
  const folded = useWorksheetState(
    ({ entries, evaluation, current, lingering }) =>
      folds &&
      current !== item.key &&
      lingering !== item.key &&
      isAnswered(item, entries.answers) &&
      !evaluation.problems[item.key],
  );
  return folded ? <Folded item={item} /> : <Unfolded {...props} />;
}

const styles = StyleSheet.create({ folded: { paddingVertical: space.md } });
