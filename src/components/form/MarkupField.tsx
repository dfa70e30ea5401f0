import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { toggleFormat, type Edit, type Format, type Span } from '@domain/documents/markup-edits';
import { keysOf } from '@domain/terms';
import { colors, radius, space } from '@/styles';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Row } from '../Stack';
import { placeCaret, readCaret } from './caret';
import { Field } from './Field';
import type { FieldProps } from './use-zod-form';

const ICONS: Record<Format, IconName> = {
  heading: 'format-header-pound',
  bold: 'format-bold',
  italic: 'format-italic',
  bullets: 'format-list-bulleted',
  numbers: 'format-list-numbered',
};

/** Replaces the text and puts the caret, or a selection, where the user should type next. */
export type MarkupEditor = { apply(edit: Edit): void };

type Props<V extends FieldValues> = FieldProps<V> & {
  placeholder?: string;
  readOnly?: boolean;
  /** The text scrolls inside this height, so the toolbar stays in reach. */
  height?: number;
  editorRef?: Ref<MarkupEditor>;
};

/** A multiline field for simple markup, with a toolbar. */
export function MarkupField<V extends FieldValues>({
  control,
  name,
  placeholder,
  readOnly,
  height = 260,
  editorRef,
  ...labels
}: Props<V>): ReactNode {
  const { t } = useTranslation('reports');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const input = useRef<TextInput>(null);
  const reported = useRef<Span>({ start: text.length, end: text.length });
  const [wanted, setWanted] = useState<Span>();

  function apply(edit: Edit): void {
    if (edit.text !== text) onChange(edit.text);
    setWanted({ ...edit.selection });
  }
  useImperativeHandle(editorRef, () => ({ apply }));
  useImperativeHandle(ref, () => input.current, []);
  useEffect(() => {
    if (wanted && input.current) placeCaret(input.current, wanted);
  }, [wanted]);

  const toggle = (format: Format): void =>
    apply(toggleFormat({ text, selection: readCaret(input.current) ?? reported.current }, format));

  return (
    <Field {...labels} error={error?.message}>
      <Row role="toolbar" aria-label={t('markup.toolbar')} gap="none" style={styles.toolbar}>
        {keysOf(ICONS).map((format) => (
          <IconButton
            key={format}
            icon={ICONS[format]}
            label={t(`markup.${format}`)}
            onPress={() => toggle(format)}
          />
        ))}
      </Row>
      <Input
        ref={input}
        multiline
        aria-label={labels.label}
        placeholder={placeholder}
        readOnly={readOnly}
        invalid={Boolean(error)}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        onSelectionChange={({ nativeEvent }) => {
          reported.current = nativeEvent.selection;
        }}
        style={{ height }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.xs, borderRadius: radius.field, backgroundColor: colors.wash },
});
