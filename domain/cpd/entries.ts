import { roundTo } from '../numbers';

export const CPD_SOURCES = { course: 'Online course', webinar: 'Live webinar', manual: 'CPD activity' };

export const ACTIVITY_KINDS = {
  workshop: 'Course or workshop',
  conference: 'Conference',
  in_service: 'In-service',
  supervision: 'Supervision',
  peer_group: 'Peer group',
  reading: 'Reading or recording',
  teaching: 'Teaching',
  quality: 'Research or audit',
};
export type ActivityKind = keyof typeof ACTIVITY_KINDS;

type Described = { source: keyof typeof CPD_SOURCES; kind?: ActivityKind | null; title?: string | null };

export const entryType = ({ source, kind }: Described): string =>
  kind ? ACTIVITY_KINDS[kind] : CPD_SOURCES[source];

export const entryTitle = (entry: Described): string => entry.title || entryType(entry);

export const totalHours = (entries: { hours: number }[]): number =>
  roundTo(
    entries.reduce((sum, { hours }) => sum + hours, 0),
    2,
  );

/** "1 hour", "2.5 hours" */
export const hoursInWords = (hours: number): string =>
  `${roundTo(hours, 2)} ${hours === 1 ? 'hour' : 'hours'}`;

/** Oldest first. Entries of one day keep the order in which they were made. */
export const inDateOrder = <T extends { date: string; createdAt?: string }>(entries: T[]): T[] =>
  [...entries].sort(
    (a, b) => a.date.localeCompare(b.date) || (a.createdAt ?? '').localeCompare(b.createdAt ?? ''),
  );

export const CERTIFICATE_NAMES = {
  course: 'Certificate of completion',
  webinar: 'Certificate of attendance',
};

/** Printed on a certificate and in the summary's evidence index, so that an auditor can pair them. */
export const certificateNumber = (id: string): string =>
  `PL-${id.slice(0, 4)}-${id.slice(4, 13)}`.toUpperCase();
