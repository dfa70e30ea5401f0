import type { ReactNode } from 'react';
import { useStanding } from '@/lib/session';
import { deferred } from './deferred';

const SignedOut = deferred(() => import('./SignedOut'));
const Account = deferred(() => import('./Account'));

export function Root(): ReactNode {
  const user = useStanding((standing) => standing.user);
  return user ? <Account key={user.id} user={user} /> : <SignedOut />;
}
