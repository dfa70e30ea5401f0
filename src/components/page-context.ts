import { createContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

/** What the navigator lends to every page. */
export type Shell = { tabBar?: ReactNode; goBack: () => void };

export const ShellContext = createContext<Shell>({ goBack: () => undefined });

/** The page's width, gutters and tab bar clearance, for whichever view does the scrolling. */
export const PageInsetContext = createContext<ScrollViewProps['contentContainerStyle']>(undefined);
