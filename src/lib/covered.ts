import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** True while the lock hides the app. Screens stay mounted behind it, and must neither show nor act. */
export const useCovered = (): boolean => use(CoveredContext);
