import PQueue from 'p-queue';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { warnBeforeUnload } from './unload-warning';

export type SaveState = 'untouched' | 'saving' | 'saved' | 'failed';

export type Autosave<T> = {
  state: StoreApi<SaveState>;
  /** Saves after a pause. A newer value replaces one that is still waiting. */
  after(pauseMs: number, value: T): void;
  /** Saves once the write under way is done, and fails if this one does. */
  now(value: T): Promise<void>;
  /** Cuts a pause short when the app or the screen is left. Returns the way to stop, for an effect. */
  watch(): () => void;
};

/** Writes one at a time and in order, so that an older draft can never land on top of a newer one. */
export function createAutosave<T>(
  write: (value: T) => Promise<void>,
  initial: SaveState,
  onFailure: (error: unknown) => void,
): Autosave<T> {
  const state = createStore<SaveState>(() => initial);
  const queue = new PQueue({ concurrency: 1 });
  let waiting: { value: T; timer: ReturnType<typeof setTimeout> } | undefined;

  async function now(value: T): Promise<void> {
    clearTimeout(waiting?.timer);
    waiting = undefined;
    await queue.add(async () => {
      try {
        await write(value);
        if (!waiting && queue.size === 0) state.setState('saved');
      } catch (error) {
        state.setState('failed');
        throw error;
      }
    });
  }

  function flush(): void {
    if (waiting) now(waiting.value).catch(onFailure);
  }

  function after(pauseMs: number, value: T): void {
    clearTimeout(waiting?.timer);
    waiting = { value, timer: setTimeout(flush, pauseMs) };
    state.setState('saving');
  }

  function watch(): () => void {
    const stopWarning = warnBeforeUnload(() => {
      flush();
      return ['saving', 'failed'].includes(state.getState());
    });
    const leaving = AppState.addEventListener('change', flush);
    return () => {
      stopWarning();
      leaving.remove();
      flush();
    };
  }

  return { state, after, now, watch };
}
