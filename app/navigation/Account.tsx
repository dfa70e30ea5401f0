import type { ReactNode } from 'react';
import type { Member, User } from '@domain/accounts/user';
import { SheetHost } from '@/components/BottomSheet';
import { ConfirmHost } from '@/components/confirm';
import { usePriceGuard } from '@/features/catalogue/pricing';
import { LockGate } from '@/features/lock/components/LockGate';
import { InboxWatcher } from '@/features/notifications/components/InboxWatcher';
import { MeContext } from '@/lib/me';
import { AccountProvider } from '@/providers/AccountProvider';
import { deferred } from './deferred';
import { SignedIn } from './SignedIn';

const DeletionPending = deferred(() => import('../deletion-pending'));
const ProfileSetup = deferred(() => import('../profile-setup'));

const isMember = (user: User): user is Member => user.profession !== null && user.region !== null;

function Stage({ user }: { user: User }): ReactNode {
  usePriceGuard(user);
  if (user.deletionRequestedAt) return <DeletionPending user={user} />;
  if (!isMember(user)) return <ProfileSetup user={user} />;
  return (
    <MeContext value={user}>
      {/* Admin URLs resolve only for admins, so the navigator reads the URL again when that changes. */}
      <SignedIn key={String(user.role === 'admin')} />
      <InboxWatcher />
    </MeContext>
  );
}

export default function Account({ user }: { user: User }): ReactNode {
  return (
    <AccountProvider>
      <LockGate user={user}>
        <SheetHost>
          <Stage user={user} />
          <ConfirmHost />
        </SheetHost>
      </LockGate>
    </AccountProvider>
  );
}
