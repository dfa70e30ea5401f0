import { useEffect, useEffectEvent } from 'react';
import { useCovered } from '@/lib/covered';
import type { Worksheet } from './worksheet.store';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const CONTROLS = 'button, a, [role=radio], [role=checkbox], [role=tab]';

function actionFor(key: string, worksheet: Worksheet, onComplete: () => void): (() => void) | undefined {
  const { evaluation, current } = worksheet.getState();
  const { items, outcome } = evaluation;
  const place = current === null ? items.length : items.findIndex((item) => item.key === current);
  const item = items[place];
  const step = STEPS[key];
  if (step) return () => worksheet.open(items[Math.max(0, place + step)]?.key ?? null);
  if (key === 'Enter') return !item && outcome ? onComplete : () => worksheet.moveOn(current);
  if (!item || !('options' in item) || !/^[1-9]$/.test(key)) return undefined;
  const option = item.options[Number(key) - 1];
  return option && (() => worksheet.press(item, option));
}

/** Number keys choose an option of the item in hand, arrows move between items, and Enter goes on or completes. */
export function useAnswerKeys(worksheet: Worksheet, onComplete: () => void): void {
  const covered = useCovered();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, repeat, ctrlKey, metaKey, altKey } = event;
    if (covered || repeat || ctrlKey || metaKey || altKey || !(target instanceof Element)) return;
    if (target.closest('input, textarea, [role=dialog]') || (key === 'Enter' && target.closest(CONTROLS)))
      return;
    const action = actionFor(key, worksheet, onComplete);
    if (!action) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
