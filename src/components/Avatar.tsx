import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@domain/text';
import { colors, fonts, radius } from '@/styles';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.letters, { fontSize: size * 0.36, lineHeight: size * 0.5 }]}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tealTint,
  },
  letters: { fontFamily: fonts.heavy, color: colors.teal },
});
