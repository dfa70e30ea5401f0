import { erasureDue } from '@domain/accounts/deletion';
import { dayInRegion } from '@domain/cpd/local-day';
import { formatDay } from '@domain/dates';
import type { Mail } from '@server/lib/mailer';
import type { Settings } from '@server/lib/settings';
import type { UserRow } from '../me/me.tables';

export const passwordChangedMail = ({ email }: UserRow, { PUBLIC_URL }: Settings): Mail => ({
  to: email,
  subject: 'Your Plumbline password was changed',
  text: `Your Plumbline password has just been changed, and your other devices have been signed out.\n\nIf that was not you, open ${PUBLIC_URL} and choose "Forgot password" now.`,
});

export function deletionRequestedMail({ email, region }: UserRow, { PUBLIC_URL }: Settings, at: Date): Mail {
  const day = formatDay(dayInRegion(erasureDue(at), region));
  return {
    to: email,
    subject: 'Your Plumbline account will be deleted',
    text: `We have your request to delete your Plumbline account, and every device has been signed out.\n\nThe account and all of its records will be erased on ${day}, or sooner if the supplier acts on the request first. After that they cannot be recovered.\n\nTo keep the account, sign in at ${PUBLIC_URL} before then and cancel the deletion.`,
  };
}

export const deletionCancelledMail = ({ email }: UserRow): Mail => ({
  to: email,
  subject: 'Your Plumbline account will be kept',
  text: 'The request to delete your Plumbline account has been cancelled. Nothing was erased.',
});
