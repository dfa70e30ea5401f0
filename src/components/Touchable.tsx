import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Browsers press only real buttons with Space. Radios, ticks, switches and tabs should answer to it too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The base of everything that can be pressed. */
export function Touchable({
  role = 'button',
  style,
  hoverStyle = styles.hovered,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...(role !== 'button' && role !== 'link' && { onKeyDown: pressOnSpace })}
      {...rest}
      role={role}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && hoverStyle,
        state.pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.72 },
});
