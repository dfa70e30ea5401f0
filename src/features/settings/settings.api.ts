import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DeletionRequest, Device, PasswordChange } from '@domain/accounts/security';
import type { User } from '@domain/accounts/user';
import { http } from '@/lib/http';
import { rememberUser } from '@/lib/session';

// A full caseload with its PDFs can take minutes on a slow connection.
const EXPORT_TIMEOUT_MS = 600_000;

export const changePassword = (change: PasswordChange): Promise<void> => http.put('/me/password', change);

export const useDevices = (): UseQueryResult<Device[]> =>
  useQuery({ queryKey: ['devices'], queryFn: () => http.all<Device>('/me/devices') });

/** One device, or without an id all but this one. */
export const signOutDevices = (id?: string): Promise<void> =>
  http.delete(id ? `/me/devices/${id}` : '/me/devices');

export const fetchExport = (): Promise<Uint8Array> =>
  http.requestBytes({ url: '/me/export', timeout: EXPORT_TIMEOUT_MS });

export const requestDeletion = (request: DeletionRequest): Promise<User> =>
  http.post('/me/deletion', request);

export const cancelDeletion = (): Promise<void> => http.delete<User>('/me/deletion').then(rememberUser);
