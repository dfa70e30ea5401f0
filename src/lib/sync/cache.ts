import {
  clientIdOf,
  COLLECTIONS,
  isFinal,
  type Change,
  type Collection,
  type Version,
} from '@domain/records/collections';
import type { Completion, Ports, Row, Scope, Shelf, Touch } from './ports';
import { remembered } from './remembered';
import { seal, unseal } from './sealing';

// Opening a whole caseload at once would keep taps waiting behind it.
const OPEN_AT_ONCE = 500;

const placeOf = (shelf: Shelf, id: string): string => `${shelf}/${id}`;

export function completionOf(version: Version): Completion | undefined {
  const clientId = clientIdOf(version);
  const completedAt = 'completedAt' in version && isFinal(version) && version.completedAt;
  return clientId && completedAt ? { id: version.id, clientId, completedAt } : undefined;
}

export const touchOf = (collection: Collection, version: Version): Touch => ({
  collection,
  id: version.id,
  clientId: clientIdOf(version),
});

type Known = { version: Version; epoch: string };

/** What the server has said. Records are opened when first asked for and then stay in memory. */
export class RecordCache {
  private readonly known = new Map(COLLECTIONS.map((collection) => [collection, new Map<string, Known>()]));
  /** The ids of every loaded record that has belonged to a client, so that a read need not scan the collection. */
  private readonly idsByClient = new Map<string, Set<string>>();
  private readonly loads = new Map<string, () => Promise<void>>();
  private readonly whole = new Set<Collection>();
  private readonly storedCompletions = remembered(() => this.ports.table.completions());

  constructor(
    private readonly ports: Ports,
    private readonly onDamage: () => void,
  ) {}

  /** Only what has been loaded. */
  find(collection: Collection, id: string): Version | undefined {
    return this.known.get(collection)?.get(id)?.version;
  }

  /** Only what has been loaded. */
  list(collection: Collection, { id, clientId }: Scope = {}): Version[] {
    if (id) return [this.find(collection, id) ?? []].flat();
    if (!clientId) return [...(this.known.get(collection)?.values() ?? [])].map(({ version }) => version);
    return [...(this.idsByClient.get(clientId) ?? [])]
      .flatMap((recordId) => this.find(collection, recordId) ?? [])
      .filter((version) => clientIdOf(version) === clientId);
  }

  async load(collection: Collection, scope: Scope = {}): Promise<void> {
    if (this.whole.has(collection)) return;
    const name = `${collection} ${scope.id} ${scope.clientId}`;
    const load = this.loads.get(name) ?? remembered(() => this.open(collection, scope));
    this.loads.set(name, load);
    await load();
    if (!scope.id && !scope.clientId) this.whole.add(collection);
  }

  /** Completed assessments that have not been opened, from the plain columns. */
  async unopenedCompletions(): Promise<Completion[]> {
    return (await this.storedCompletions()).filter(({ id }) => !this.find('assessments', id));
  }

  /** Takes in what another tab has stored. */
  async reopen(touched: Touch[]): Promise<void> {
    await Promise.all(touched.map(({ collection, id }) => this.open(collection, { id })));
  }

  /** Stores records together with notes such as the cursor, and says whose readers must look again. */
  async store(changes: Change[], epoch: string, notes: Record<string, unknown> = {}): Promise<Touch[]> {
    const arrivals = changes.map(({ collection, ...version }) => ({
      collection,
      version: version as Version,
    }));
    const rows = [
      ...arrivals.map(({ collection, version }) =>
        this.row(collection, version.id, version, {
          clientId: clientIdOf(version),
          completedAt: completionOf(version)?.completedAt ?? null,
          seq: version.seq,
          epoch,
        }),
      ),
      ...Object.entries(notes).map(([name, note]) => this.row('notes', name, note)),
    ];
    await this.ports.table.write(await Promise.all(rows));
    return arrivals.flatMap(({ collection, version }) => this.learn(collection, { version, epoch }));
  }

  /** Drops the records that a restored server turned out not to have. */
  async keepOnly(epoch: string): Promise<Touch[]> {
    const dropped: Touch[] = [];
    for (const collection of COLLECTIONS) {
      const rows = (await this.ports.table.read(collection, {})).filter((row) => row.epoch !== epoch);
      await this.ports.table.remove(
        collection,
        rows.map(({ id }) => id),
      );
      for (const { id, clientId } of rows) {
        this.known.get(collection)?.delete(id);
        dropped.push({ collection, id, clientId });
      }
    }
    return dropped;
  }

  async note<T>(name: string): Promise<T | undefined> {
    const [row] = await this.ports.table.read('notes', { id: name });
    return row && unseal<T>(await this.ports.cipher(), placeOf('notes', name), row.sealed);
  }

  async setNote(name: string, note: unknown): Promise<void> {
    await this.ports.table.write([await this.row('notes', name, note)]);
  }

  dropNote(name: string): Promise<void> {
    return this.ports.table.remove('notes', [name]);
  }

  private async row(shelf: Shelf, id: string, value: unknown, plain: Partial<Row> = {}): Promise<Row> {
    const sealed = await seal(await this.ports.cipher(), placeOf(shelf, id), value);
    return { shelf, id, clientId: null, completedAt: null, seq: 0, epoch: '', ...plain, sealed };
  }

  private isNews(collection: Collection, id: string, seq: number, epoch: string): boolean {
    const known = this.known.get(collection)?.get(id);
    return known?.epoch !== epoch || known.version.seq < seq;
  }

  private learn(collection: Collection, known: Known): Touch[] {
    const { id, seq } = known.version;
    if (!this.isNews(collection, id, seq, known.epoch)) return [];
    const before = this.list(collection, { id });
    this.known.get(collection)?.set(id, known);
    const clientId = clientIdOf(known.version);
    if (clientId)
      this.idsByClient.set(clientId, (this.idsByClient.get(clientId) ?? new Set<string>()).add(id));
    return [...before, known.version].map((version) => touchOf(collection, version));
  }

  private async open(collection: Collection, scope: Scope): Promise<void> {
    const [cipher, stored] = await Promise.all([
      this.ports.cipher(),
      this.ports.table.read(collection, scope),
    ]);
    const rows = stored.filter(({ id, seq, epoch }) => this.isNews(collection, id, seq, epoch));
    for (let from = 0; from < rows.length; from += OPEN_AT_ONCE) {
      const opening = rows.slice(from, from + OPEN_AT_ONCE).map(async ({ id, sealed, epoch }) => {
        const version = await unseal<Version>(cipher, placeOf(collection, id), sealed);
        if (version) this.learn(collection, { version, epoch });
        else this.onDamage();
      });
      await Promise.all(opening);
    }
  }
}
