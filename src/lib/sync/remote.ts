import type { AxiosRequestConfig } from 'axios';
import {
  EPOCH_HEADER,
  isLive,
  pathOf,
  TIME_HEADER,
  type Change,
  type ChangePage,
  type Version,
} from '@domain/records/collections';
import { ApiError } from '../api-error';
import { unreachable } from '../http-client';
import type { Device } from './device';
import type { Queued } from './outbox';

// A slow exchange, or one that the app slept through, says little about the server's clock.
const LONGEST_TIMED_MS = 5000;
const OFFSET_STEP_MS = 2000;

export type Answer<T> = { data: T; epoch: string };

async function noteClock(
  { ports, status, cache }: Device,
  sentAt: number,
  serverTime: number,
): Promise<void> {
  const took = ports.now() - sentAt;
  const offsetMs = Math.round(serverTime - sentAt - took / 2);
  const moved = Math.abs(offsetMs - status.getState().offsetMs) > OFFSET_STEP_MS;
  if (took < 0 || took > LONGEST_TIMED_MS || !moved) return;
  status.setState({ offsetMs });
  await cache.setNote('offset', offsetMs);
}

async function exchange<T>(
  device: Device,
  config: AxiosRequestConfig,
  isOurs: (data: Partial<T>) => boolean,
): Promise<Answer<T>> {
  const sentAt = device.ports.now();
  const { data, headers, status } = await device.ports.send(config);
  const epoch: unknown = headers[EPOCH_HEADER];
  if (typeof epoch !== 'string' || !data || !isOurs(data)) throw unreachable(status);
  if (!device.status.getState().reachable) device.status.setState({ reachable: true });
  await noteClock(device, sentAt, Number(headers[TIME_HEADER]));
  return { data, epoch };
}

export async function pushWrite(device: Device, queued: Queued): Promise<Answer<Change>> {
  const { collection, version, baseWriteId } = queued;
  const { data, epoch } = await exchange<Version>(
    device,
    {
      method: isLive(version) ? 'PUT' : 'DELETE',
      url: pathOf({ collection, id: version.id }),
      data: { ...version, baseWriteId },
    },
    ({ id, ownerId, seq }) => id === version.id && ownerId === version.ownerId && typeof seq === 'number',
  );
  return { data: { ...data, collection }, epoch };
}

export const fetchChanges = (device: Device, after: number): Promise<Answer<ChangePage>> =>
  exchange<ChangePage>(device, { url: '/changes', params: { after } }, ({ items }) => Array.isArray(items));

const ABOUT_THE_CALL = new Set([401, 403, 408, 429, 502, 503, 504]);

/** The server's word on one write, as against a failure that would meet every write alike. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code !== 'unreachable' && !ABOUT_THE_CALL.has(error.status ?? 0);

/** A refusal that may not be repeated next time. */
export const mayPass = ({ code, status }: ApiError): boolean => code === 'parent_missing' || status === 500;
