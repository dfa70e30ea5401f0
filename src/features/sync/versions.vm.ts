import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinal, pathOf, type Collection, type Stored } from '@domain/records/collections';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { http } from '@/lib/http';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import { copyOf } from '@/lib/sync/rescue';
import { describe } from './describe';
import { openRecord } from './record-place';

export type Difference = { label: string; other?: string; current?: string };

export function differences(collection: Collection, other: Stored, current: Stored): Difference[] {
  const theirs = describe(collection, other).facts;
  const ours = describe(collection, current).facts;
  return [...new Set([...theirs.keys(), ...ours.keys()])]
    .map((label) => ({ label, other: theirs.get(label), current: ours.get(label) }))
    .filter((difference) => difference.other !== difference.current);
}

type Versions = {
  others: UseQueryResult<Stored[]>;
  keepCurrent(): Promise<void>;
  /** A finished record never changes, so there the version is saved beside it. */
  restore(version: Stored): Promise<void>;
};

export function useVersions(collection: Collection, current: Stored): Versions {
  const { t } = useTranslation('sync');
  const { goBack } = use(ShellContext);
  const navigation = useAppNavigation();
  const { save, syncNow } = useRecordWriter();
  const path = pathOf({ collection, id: current.id });
  const others = useQuery({
    queryKey: ['versions', path],
    queryFn: () => http.all<Stored>(`${path}/versions`, { conflict: true }),
    gcTime: 0,
  });

  async function settle(): Promise<void> {
    await http.delete(`${path}/conflict`);
    await syncNow();
  }

  return {
    others,
    keepCurrent: () => settle().then(goBack),
    async restore(version) {
      const asCopy = isFinal(current);
      const saved = asCopy
        ? await save(collection, version.writeId, copyOf(version))
        : await save(collection, current.id, version, current);
      toast.done(t(asCopy ? 'versions.copied' : 'versions.restored'));
      // The save stands even if the connection has just gone. The notice then stays until it is dismissed.
      await settle().catch(() => undefined);
      if (asCopy) navigation.dispatch(openRecord(collection, saved, 'replace'));
      else goBack();
    },
  };
}
