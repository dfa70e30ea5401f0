import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { criteriaFor, type FitCriteria } from '@domain/catalogue/fit';
import { latestMeasures, MEASURES, type LatestMeasures } from '@domain/clients/measures';
import { formatShortDay, type Day } from '@domain/dates';
import { i18n } from '@/i18n';
import { useRecord, useRecords } from '@/lib/sync';

export const FIT_MEASURES = ['weightKg', 'seatWidthCm', 'seatDepthCm'] as const;

export type Match = {
  clientId: string;
  name: string;
  criteria: FitCriteria;
  latest: LatestMeasures;
  isChanged: boolean;
  /** Null goes back to the client's record. */
  change: (criteria: FitCriteria | null) => void;
};

/** A client's needs and latest measures, with whatever the clinician has changed for this search. */
export function useMatch(clientId = ''): { match?: Match; isLoading: boolean } {
  const queries = useQueryClient();
  const client = useRecord('clients', clientId);
  const measurements = useRecords('measurements', { clientId, enabled: clientId !== '' });
  const latest = latestMeasures(measurements.data ?? []);
  const recorded = criteriaFor(client.data?.needsTags ?? [], latest);
  // Changes are clinical, so they wait in the account's memory and not in the address. A new measurement ends them.
  const queryKey = ['fit-changes', clientId, recorded];
  const changes = useQuery<FitCriteria | null>({ queryKey, queryFn: skipToken }).data;

  if (!client.data || !measurements.data) {
    return { isLoading: clientId !== '' && (client.isPending || measurements.isPending) };
  }
  const chosen = { ...recorded, ...changes };
  return {
    isLoading: false,
    match: {
      clientId,
      name: client.data.displayName,
      criteria: { ...chosen, recordedKg: recorded.weightKg },
      latest,
      isChanged: JSON.stringify(chosen) !== JSON.stringify(recorded),
      change: (criteria) => queries.setQueryData(queryKey, criteria),
    },
  };
}

/** "Weight 82 kg · 23 Nov", or nothing when there is no figure. */
export function measureText(
  { criteria, latest }: Match,
  measure: (typeof FIT_MEASURES)[number],
  today: Day,
): string | undefined {
  const value = criteria[measure];
  if (value == null) return undefined;
  const taken = latest[measure];
  const when =
    taken?.value === value ? formatShortDay(taken.takenAt, today) : i18n.t('catalogue:match.changed');
  return i18n.t('catalogue:match.measured', { ...MEASURES[measure], value, when });
}
