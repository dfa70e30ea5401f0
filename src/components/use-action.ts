import { useRef, useState } from 'react';
import { toast } from './toast';

/** Runs a press once at a time. If it returns a promise, `busy` follows it and a failure is shown. */
export function useAction(action: () => unknown): { run: () => void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  // State alone is too slow for a double tap.
  const running = useRef(false);

  function run(): void {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(toast.failed).then(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { run, busy };
}
