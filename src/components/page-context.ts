import { createContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Elements and actions that the navigator provides to every page. */
export type Shell = {
  banner?: ReactNode;
  tabBar?: ReactNode;
  goBack: () => void;
  refresh?: () => Promise<unknown>;
};

export const ShellContext = createContext<Shell>({ goBack: () => undefined });

/** The page's width, gutters and tab bar clearance, for whichever view does the scrolling. */
export const PageInsetContext = createContext<ScrollViewProps['contentContainerStyle']>(undefined);
