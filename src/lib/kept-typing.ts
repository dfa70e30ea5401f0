import { useStanding } from './session';

/** Unsaved form values by form, in memory, so that leaving a screen loses nothing. They go with the account. */
export const keptTyping = new Map<string, unknown>();

let keptFor: string | undefined;

useStanding.subscribe(({ user, expiredEmail }) => {
  // An expired session keeps them, for the same account's return.
  if (user ? user.id !== keptFor : !expiredEmail) keptTyping.clear();
  keptFor = user?.id ?? keptFor;
});
