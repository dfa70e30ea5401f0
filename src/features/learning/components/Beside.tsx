import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';

type Props = { stacked: boolean; side: ReactNode; children: ReactNode };

/** A main column and a narrower one that scroll together. */
export function Beside({ stacked, side, children }: Props): ReactNode {
  // One tree for both arrangements, so that turning a tablet does not restart a video.
  return (
    <Row gap="lg" align={stacked ? 'stretch' : 'flex-start'} style={stacked && styles.stacked}>
      <Column gap="lg" fill={!stacked}>
        {children}
      </Column>
      <Column gap="lg" style={!stacked && styles.side}>
        {side}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  side: { width: '33%', minWidth: 300 },
});
