import { use, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Block } from '@domain/learning/course';
import { Card } from '@/components/Card';
import { PageInsetContext } from '@/components/page-context';
import { Loaded } from '@/components/state/Loaded';
import { useTypesetter } from '@/lib/documents/load-typesetter';
import { useSize } from '@/lib/layout';
import { space } from '@/styles';
import { LessonBlock } from './LessonBlock';

type Props = { blocks: Block[]; firstBlock: number; onPlace: (block: number) => void };

/** The place is a block rather than an offset, so it means the same on a phone and on a desktop. */
export function LessonBody({ blocks, firstBlock, onPlace }: Props): ReactNode {
  const isPhone = useSize() === 'phone';
  // Text has its real height only once the typesetter is here.
  const typesetter = useTypesetter();
  const scroller = useRef<ScrollView>(null);
  const heights = useRef(new Map<number, number>());
  const wanted = useRef(firstBlock);

  const topOf = (block: number): number =>
    blocks.slice(0, block).reduce((top, _, place) => top + (heights.current.get(place) ?? 0) + space.xl, 0);

  function noteHeight(place: number, height: number): void {
    heights.current.set(place, height);
    if (wanted.current === 0 || heights.current.size < blocks.length) return;
    scroller.current?.scrollTo({ y: topOf(wanted.current), animated: false });
    wanted.current = 0;
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={use(PageInsetContext)}
      scrollEventThrottle={200}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        onPlace(blocks.filter((_, place) => topOf(place + 1) <= contentOffset.y + 1).length)
      }
    >
      <Loaded query={typesetter}>
        {() => (
          <Card gap="xl" style={!isPhone && styles.roomy}>
            {blocks.map((block, place) => (
              <View key={place} onLayout={({ nativeEvent }) => noteHeight(place, nativeEvent.layout.height)}>
                <LessonBlock block={block} />
              </View>
            ))}
          </Card>
        )}
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ roomy: { padding: space.xxl } });
