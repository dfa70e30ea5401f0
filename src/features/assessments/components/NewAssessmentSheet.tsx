import type { ReactNode } from 'react';
import { useStart } from '../start.vm';
import { StartSheets } from './StartSheets';

/** Chooses a tool, and then a client unless one is given. */
export function NewAssessmentSheet({
  clientId,
  onClose,
}: {
  clientId?: string;
  onClose: () => void;
}): ReactNode {
  const { start, ...actions } = useStart({ clientId }, onClose);
  return start && <StartSheets start={start} {...actions} />;
}
