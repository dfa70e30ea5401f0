import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

/** A browser's history has no end, so on the web only the page in view is mounted, as on any site. */
function WhileInView({ children }: { children: ReactNode }): ReactNode {
  return (useIsFocused() || Platform.OS !== 'web') && children;
}

export const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <WhileInView>{children}</WhileInView>
);
