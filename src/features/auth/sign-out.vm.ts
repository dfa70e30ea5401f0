import { closeSession } from './auth.api';

export function useSignOut(): () => Promise<void> {
  return closeSession;
}
