import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import type { SaveState } from '@/lib/autosave';
import { Pill } from './Pill';

const LOOKS = {
  saving: { tone: 'brand', icon: 'dots-horizontal' },
  saved: { tone: 'brand', icon: 'check' },
  failed: { tone: 'severe', icon: 'alert-circle-outline' },
} as const;

/** Whether a draft that saves itself has been stored. */
export function SavePill({ store }: { store: StoreApi<SaveState> }): ReactNode {
  const { t } = useTranslation('assessments');
  const state = useStore(store);
  return state !== 'untouched' && <Pill {...LOOKS[state]} label={t(`form.${state}`)} />;
}
