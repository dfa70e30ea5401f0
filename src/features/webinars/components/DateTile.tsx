import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { colors } from '@/styles';

export function DateTile({ when }: { when: string }): ReactNode {
  return (
    <View aria-hidden>
      <Tile size={56} tone="brand">
        <Text variant="caption" strong allowFontScaling={false} color={colors.teal}>
          {format(when, 'MMM')}
        </Text>
        <Text variant="section" allowFontScaling={false} color={colors.tealDeep}>
          {format(when, 'd')}
        </Text>
      </Tile>
    </View>
  );
}
