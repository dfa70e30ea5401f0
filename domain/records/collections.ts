import type { AssessmentBody } from './assessment';
import type { ClientBody } from './client';
import type { CpdBody } from './cpd';
import type { MeasurementBody } from './measurement';
import type { ReportBody } from './report';
import type { TemplateBody } from './template';

/** What can be written offline, parents first. */
export const COLLECTIONS = ['clients', 'templates', 'measurements', 'assessments', 'reports', 'cpd'] as const;
export type Collection = (typeof COLLECTIONS)[number];

export type Body<C extends Collection = Collection> = {
  clients: ClientBody;
  templates: TemplateBody;
  measurements: MeasurementBody;
  assessments: AssessmentBody;
  reports: ReportBody & { pdfPath?: string };
  cpd: CpdBody;
}[C];

export type Meta = {
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  /** Names this version. */
  writeId: string;
  /** Its place in the owner's changes. It is 0 until the server has the version. */
  seq: number;
  /** Another version was overwritten or lost to this one. */
  conflict: boolean;
};

export type Stored<C extends Collection = Collection> = Body<C> & Meta;
export type Tombstone = Meta & { deleted: true };
export type Version = Stored | Tombstone;

export type Ref = { collection: Collection; id: string };
export type Change = Version & Ref;

/** `latest` is the owner's newest `seq`, from which a device tells how far it has to go. */
export type ChangePage = { items: Change[]; next: string | null; latest: number };

/** Changes when the database is restored from a backup. */
export const EPOCH_HEADER = 'x-plumbline-epoch';
/** The server's clock, in milliseconds since 1970. */
export const TIME_HEADER = 'x-plumbline-time';

export const pathOf = ({ collection, id }: Ref): string => `/${collection}/${id}`;

export const isLive = (version: Version | undefined): version is Stored =>
  version !== undefined && !('deleted' in version);

export const clientIdOf = (record: Body | Version): string | null =>
  ('clientId' in record && record.clientId) || null;

export const isDraft = (record: Body | Version): boolean => 'status' in record && record.status === 'draft';

/** A completed assessment or an issued report. */
export const isFinal = (record: Body | Version): boolean => 'status' in record && !isDraft(record);

// The last two are the flags that a device adds.
const NOT_BODY = new Set(
  'id ownerId createdAt updatedAt writeId baseWriteId seq conflict collection waiting held'.split(' '),
);

/** What the user wrote, without anything that the sync keeps about it. */
export const bodyOf = <C extends Collection>(record: Body<C>): Body<C> =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !NOT_BODY.has(key))) as Body<C>;
