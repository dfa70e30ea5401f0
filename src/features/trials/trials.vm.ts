import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isVerifiedDealer } from '@domain/accounts/user';
import type { Trial, TrialFilter } from '@domain/trials/trial';
import { useSize } from '@/lib/layout';
import { useMe } from '@/lib/me';
import type { Routes, ScreenProps } from '@/lib/routes';
import { useTrials } from './trials.api';

export type TrialsModel = Pick<TrialFilter, 'show'> & {
  hasInbox: boolean;
  box: 'inbox' | 'sent';
  query: UseInfiniteQueryResult<Trial[]>;
  shownId?: string;
  open: (trialId: string) => void;
  filter: (change: Routes['Trials']) => void;
};

export function useTrialsModel({ route: { params = {} }, navigation }: ScreenProps<'Trials'>): TrialsModel {
  const beside = useSize() === 'desktop';
  const hasInbox = isVerifiedDealer(useMe());
  const box = hasInbox && params.box !== 'sent' ? 'inbox' : 'sent';
  const show = params.show === 'open' || params.show === 'closed' ? params.show : undefined;
  const query = useTrials({ box, show });

  // A desktop opens on the newest. It goes in the address, so that a later arrival cannot replace it mid-reply.
  const newestId = beside && !params.trialId ? query.data?.[0]?.id : undefined;
  useEffect(() => {
    if (newestId) navigation.setParams({ trialId: newestId });
  }, [navigation, newestId]);

  return {
    hasInbox,
    box,
    show,
    query,
    shownId: params.trialId,
    open: (trialId) =>
      beside ? navigation.setParams({ trialId }) : navigation.push('Trials', { ...params, trialId }),
    filter: (change) => navigation.setParams({ ...change, trialId: undefined }),
  };
}
