import type { UseQueryResult } from '@tanstack/react-query';
import { dayOf } from '@domain/dates';
import type { CaseFile } from '@domain/reports/freeze';
import { useClientTrials } from '@/features/trials/trials.api';
import { useWording } from '@/features/wording/wording.api';
import { i18n } from '@/i18n';
import { ReadableError } from '@/lib/api-error';
import { useToday } from '@/lib/clock';
import { useMe } from '@/lib/me';
import { useOnline } from '@/lib/network';
import { useRecord, useRecords } from '@/lib/sync';

type Gathered = {
  /** Trials are on the server, so it is shown without waiting for them. */
  file?: CaseFile;
  /** What is being waited for while there is no file. */
  pending: UseQueryResult<unknown>;
  trialsMissing: boolean;
  /** The file for an export, which does wait for trials that are on their way. */
  gather: () => Promise<CaseFile>;
};

/** Everything that this device holds about one client. */
export function useCaseFile(clientId: string): Gathered {
  const author = useMe();
  const today = useToday();
  const wording = useWording();
  const online = useOnline();
  const trials = useClientTrials(clientId);
  const queries = [
    useRecord('clients', clientId),
    useRecords('measurements', { clientId }),
    useRecords('assessments', { clientId }),
  ] as const;
  const [{ data: client }, { data: measurements }, { data: assessments }] = queries;
  const trialsMissing = !trials.data && (trials.isError || !online);
  const file =
    client && measurements && assessments
      ? {
          author,
          client,
          measurements,
          assessments,
          today,
          localDay: dayOf,
          wording: wording ?? {},
          trials: trials.data ?? [],
        }
      : undefined;

  async function gather(): Promise<CaseFile> {
    if (!file) throw new ReadableError(i18n.t('reports:export.notLoaded'));
    if (trials.data || trialsMissing) return file;
    return { ...file, trials: (await trials.refetch({ cancelRefetch: false })).data ?? [] };
  }

  return { file, pending: queries.find(({ data }) => !data) ?? queries[0], trialsMissing, gather };
}
