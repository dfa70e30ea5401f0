import { createContext, use } from 'react';
import type { Member } from '@domain/accounts/user';

export const MeContext = createContext<Member | null>(null);

/** The signed-in user, kept up to date while the app is open. */
export function useMe(): Member {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is for signed-in screens');
  return me;
}
