import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, space } from '@/styles';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bare text box. Forms use the labelled fields in `form/`. */
export function Input({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox.frame, focused && fieldBox.focused, invalid && fieldBox.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.placeholder}
        aria-invalid={invalid}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export const fieldBox = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.teal, boxShadow: `inset 0 0 0 1.5px ${colors.teal}` },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  // Under 16, Safari zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, lineHeight: 23, textAlignVertical: 'top' },
  leading: { marginLeft: 14, marginRight: -6 },
});
