import { Children, isValidElement, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/styles';
import type { GridProps } from './grid-props';
import { Row } from './Stack';

export function Grid({ min, most = 12, gap = 'md', ragged, children }: GridProps): ReactNode {
  const [room, setRoom] = useState(0);
  const columns = Math.max(1, Math.min(most, Math.floor((room + space[gap]) / (min + space[gap]))));
  const width = columns === 1 ? '100%' : Math.floor((room - space[gap] * (columns - 1)) / columns);
  return (
    <Row
      wrap
      gap={gap}
      align={ragged ? 'flex-start' : 'stretch'}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((cell) => (
          <View key={cell.key} style={{ width }}>
            {cell}
          </View>
        ))}
    </Row>
  );
}
