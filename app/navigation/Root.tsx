import type { ReactNode } from 'react';
import { useStanding } from '@/lib/session';
import Account from './Account';
import { deferred } from './deferred';

const SignedOut = deferred(() => import('./SignedOut'));

export function Root(): ReactNode {
  const user = useStanding((standing) => standing.user);
  return user ? <Account key={user.id} user={user} /> : <SignedOut />;
}
