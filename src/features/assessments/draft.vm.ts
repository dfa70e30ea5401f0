import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { instrumentOf } from '@domain/assessments/instruments';
import { dayOf } from '@domain/dates';
import { toast } from '@/components/toast';
import { createAutosave, type SaveState } from '@/lib/autosave';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/lib/routes';
import { useRecordPrefetch } from '@/lib/sync';
import { scored, useSaveAssessment, type Unscored } from './assessments.api';
import type { Opening } from './opening.vm';
import { createWorksheet, type Entries, type Worksheet } from './worksheet.store';

/** A choice is saved as soon as its tick has been drawn, and typing once it pauses. */
const PAUSE_MS = { choice: 30, typing: 400 };

type Status = Unscored['status'];

type Draft = {
  id: string;
  worksheet: Worksheet;
  saveState: StoreApi<SaveState>;
  finish(status: Status): Promise<void>;
  /** Starts saving each change. Returns the way to stop. */
  watch(): () => void;
};

function createDraft(
  { subject, client, stored }: Opening,
  save: ReturnType<typeof useSaveAssessment>,
): Draft {
  const id = stored?.id ?? newId();
  const { answers = {}, notes, assessedOn } = stored ?? {};
  const worksheet = createWorksheet(instrumentOf(subject), { answers, notes, assessedOn }, client?.dob);
  let version = stored;

  async function write(entered: Entries & { status: Status }): Promise<void> {
    if (version?.status !== 'complete')
      version = await save(id, scored({ ...subject, ...entered }, client), version);
  }
  const autosave = createAutosave(write, stored ? 'saved' : 'untouched', toast.failed);

  return {
    id,
    worksheet,
    saveState: autosave.state,
    finish(status) {
      const { entries } = worksheet.getState();
      const today = status === 'complete' ? dayOf(new Date()) : null;
      return autosave.now({ ...entries, status, assessedOn: entries.assessedOn ?? today });
    },
    watch() {
      const stopSaving = worksheet.subscribe(({ entries, typing }, before) => {
        if (entries !== before.entries)
          autosave.after(PAUSE_MS[typing ? 'typing' : 'choice'], { ...entries, status: 'draft' });
      });
      const stopWatching = autosave.watch();
      return () => {
        stopSaving();
        stopWatching();
      };
    },
  };
}

/** An assessment that is stored as a draft on every answer. */
export function useDraft(opening: Opening): Pick<Draft, 'worksheet' | 'saveState' | 'finish'> {
  const navigation = useAppNavigation();
  const save = useSaveAssessment();
  const prefetchRecord = useRecordPrefetch();
  const [draft] = useState(() => createDraft(opening, save));
  useEffect(() => draft.watch(), [draft]);
  return {
    ...draft,
    async finish(status) {
      await draft.finish(status);
      await prefetchRecord('assessments', draft.id);
      navigation.replace('Result', { assessmentId: draft.id });
    },
  };
}
