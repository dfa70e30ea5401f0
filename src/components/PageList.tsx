import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '@/styles';
import { PageInsetContext } from './page-context';
import { scrollStyles } from './scroll-styles';
import { useRefreshControl } from './use-refresh-control';
import { useScrollMemory } from './use-scroll-memory';

const Gap = (): ReactNode => <View style={styles.gap} />;

/** A virtualised list that fills a `<Page scroll={false}>`. */
export function PageList<T>({
  ref,
  ...props
}: FlatListProps<T> & { ref?: Ref<FlatList<T> | null> }): ReactNode {
  const list = useRef<FlatList<T>>(null);
  useImperativeHandle<FlatList<T> | null, FlatList<T> | null>(ref, () => list.current);
  const memory = useScrollMemory('list', (offset) =>
    list.current?.scrollToOffset({ offset, animated: false }),
  );
  return (
    <FlatList
      ref={list}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      windowSize={5}
      ItemSeparatorComponent={Gap}
      style={scrollStyles.view}
      contentContainerStyle={[use(PageInsetContext), scrollStyles.content]}
      {...memory}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.md } });
