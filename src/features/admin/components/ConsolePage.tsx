import { createContext, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Page, type PageProps } from '@/components/Page';
import { Column } from '@/components/Stack';
import { ConsoleNav, type ConsoleSection } from './ConsoleNav';

/** Lets a table show its first row again when its page is turned. */
export const ScrollToTopContext = createContext((): void => undefined);

/** The frame of each of the console's sections. An editor opens over it in a plain `FormPage`. */
export function ConsolePage({
  section,
  ...page
}: Omit<PageProps, 'scrollRef'> & { section: ConsoleSection }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <Column fill gap="none">
      <ConsoleNav current={section} />
      <ScrollToTopContext value={() => scroller.current?.scrollTo({ y: 0, animated: false })}>
        <Page scrollRef={scroller} {...page} />
      </ScrollToTopContext>
    </Column>
  );
}
