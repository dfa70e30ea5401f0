import { useEffect, useRef, type Ref, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type ScrollView, type View } from 'react-native';
import type { Worksheet } from '../../worksheet.store';

/** Leaves the folded answer before it in view. */
const HEADROOM = 78;

function giveFocus(view: View): void {
  if (Platform.OS !== 'web') return AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  const element = view as unknown as HTMLElement;
  // Whoever has already moved on to a box or a dialog keeps their place.
  if (!document.activeElement?.closest('input, textarea, [role=dialog]'))
    element.focus({ preventScroll: true });
}

type Following = {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  /** For an item's section, or with null for what follows the last. */
  anchor: (key: string | null) => Ref<View>;
};

/** Brings the item in hand into view and into focus, once the one before has folded. */
export function useFollowing(worksheet: Worksheet): Following {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const views = useRef(new Map<string | null, View | null>());

  useEffect(() => {
    let frame = 0;
    function reveal(key: string | null, animated: boolean): void {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => {
        const view = views.current.get(key);
        // The later sections of a long form are drawn a moment after the first.
        if (!view || !content.current) return reveal(key, animated);
        giveFocus(view);
        view.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - HEADROOM), animated }),
        );
      });
    }
    const opened = worksheet.getState();
    if (opened.current !== null && opened.evaluation.progress.answered > 0) reveal(opened.current, false);
    const stop = worksheet.subscribe(
      ({ turn, current }, before) => turn !== before.turn && reveal(current, true),
    );
    return () => {
      stop();
      cancelAnimationFrame(frame);
    };
  }, [worksheet]);

  return { scroller, content, anchor: (key) => (view) => void views.current.set(key, view) };
}
