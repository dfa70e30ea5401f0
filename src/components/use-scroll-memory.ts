import { NavigationRouteContext } from '@react-navigation/native';
import { use, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

const offsets = new Map<string, number>();

/** On the web a screen is unmounted when left, so Back has to put it at its old place again. */
export function useScrollMemory(name: string, scrollTo: (offset: number) => void): ScrollViewProps {
  const key = `${use(NavigationRouteContext)?.key} ${name}`;
  const wanted = useRef(offsets.get(key) ?? 0);
  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => offsets.set(key, nativeEvent.contentOffset.y),
    // A long list grows in steps, so this follows it until the place exists.
    onContentSizeChange(_width, height) {
      if (wanted.current > 0) scrollTo(wanted.current);
      if (height > wanted.current) wanted.current = 0;
    },
  };
}
