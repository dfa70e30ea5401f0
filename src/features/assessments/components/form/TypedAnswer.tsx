import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { Answer, Item } from '@domain/assessments/instrument';
import { LONGEST_ANSWER } from '@domain/assessments/record';
import { parseTypedNumber } from '@domain/numbers';
import { FieldError } from '@/components/form/Field';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

/** Text that is not a number is kept as typed, so that a draft holds it until it is corrected. */
function read(item: Item, text: string): Answer | undefined {
  if (text.trim() === '') return undefined;
  return item.kind === 'number' ? (parseTypedNumber(text, item.unit) ?? text) : text;
}

/** The box of a number or text item. `short` keeps text to one line. */
export function TypedAnswer({ item, short }: { item: Item; short?: boolean }): ReactNode {
  const { key, label } = item;
  const worksheet = useWorksheet();
  const answer = useWorksheetState(({ entries }) => entries.answers[key]);
  const problem = useWorksheetState(({ evaluation }) => evaluation.problems[key]);
  const ownTurn = useWorksheetState(({ current, turn }) => (current === key ? turn : null));
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState(false);
  const number = item.kind === 'number' ? item : undefined;

  const isNumber = Boolean(number);

  useEffect(() => {
    if (ownTurn !== null && isNumber) input.current?.focus();
  }, [ownTurn, isNumber]);

  // On the way to 170, a 1 is too low but not yet wrong.
  const unfinished =
    editing && number && typeof answer === 'number' && Number.isInteger(answer) && answer < number.min;
  const error = unfinished ? undefined : problem;
  return (
    <>
      <Input
        ref={input}
        aria-label={label}
        autoComplete="off"
        // The decimal keypad has no minus sign.
        inputMode={number && number.min >= 0 ? 'decimal' : 'text'}
        returnKeyType={number && 'done'}
        multiline={!number && !short}
        maxLength={number ? 20 : LONGEST_ANSWER}
        invalid={Boolean(error)}
        value={read(item, typed) === answer ? typed : String(answer ?? '')}
        onChangeText={(text) => {
          setTyped(text);
          setEditing(true);
          worksheet.answer({ [key]: read(item, text) }, { typing: true });
        }}
        onBlur={() => setEditing(false)}
        onSubmitEditing={short ? undefined : () => worksheet.moveOn(key)}
        trailing={
          number?.unit ? (
            <Text quiet style={styles.unit}>
              {number.unit}
            </Text>
          ) : null
        }
      />
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({ unit: { flexShrink: 0, paddingRight: 14 } });
