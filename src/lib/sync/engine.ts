import type { Body, Collection, Meta, Stored } from '@domain/records/collections';
import { ApiError } from '../api-error';
import { Device } from './device';
import type { Entry } from './outbox';
import type { Ports, Scope, Touch } from './ports';
import { firstPosition, pull, recover } from './pulling';
import { readLastAssessed, readRecords, type Local } from './reading';
import { remembered } from './remembered';
import { sendOutbox } from './sending';
import { Writer, type Basis } from './writing';

/** One account's records on this device. It has no timers: `schedule.ts` decides when it syncs. */
export class SyncEngine {
  readonly device: Device;
  private readonly writer: Writer;
  private latestCycle: Promise<boolean> | undefined;
  private isCycleQueued = false;

  constructor(private readonly ports: Ports) {
    this.device = new Device(ports, () => void this.sync());
    this.writer = new Writer(this.device);
  }

  /** An empty list must mean that there is nothing, so a new device's readers wait for its first download. */
  private readonly readable = remembered(async () => {
    await this.device.opened();
    if (this.device.status.getState().incomplete) await (this.latestCycle ?? this.sync());
  });

  async read<C extends Collection>(collection: C, scope: Scope = {}): Promise<Local<C>[]> {
    await this.readable();
    return readRecords(this.device, collection, scope);
  }

  async lastAssessed(): Promise<Record<string, string>> {
    await this.readable();
    return readLastAssessed(this.device);
  }

  async save<C extends Collection>(
    collection: C,
    id: string,
    body: Body<C>,
    basedOn?: Basis,
  ): Promise<Local<C>> {
    const version: Meta = await this.writer.write({ collection, id }, body, basedOn);
    return Object.assign({ waiting: true, held: false }, version as Stored<C>);
  }

  async remove(collection: Collection, id: string): Promise<void> {
    await this.writer.write({ collection, id }, null);
  }

  countUnsent(): number {
    const { waiting, attention, unreadable } = this.device.status.getState();
    return waiting + attention.length + unreadable.length;
  }

  /** Gives up unsent writes, at their owner's word. */
  discard(keys: string[]): Promise<void> {
    return this.device.changeOutbox(async () => {
      for (const key of keys) await this.device.outbox.remove(key);
    });
  }

  /** Lets a held write be sent again as it is. */
  release(held: Entry): Promise<void> {
    return this.device.changeOutbox(async () => {
      const entry = await this.device.outbox.reread(held);
      if (entry) await this.device.outbox.put({ ...entry, problem: undefined });
    });
  }

  /** Takes in what another tab has stored. */
  async catchUp(touched: Touch[]): Promise<void> {
    const { cache, outbox } = this.device;
    // The cache comes first, so that a write that has just been acknowledged never drops out of sight.
    await cache.reopen(touched);
    await outbox.locked(() => outbox.refresh({ thorough: true }));
    this.device.count();
  }

  /** Sends, then pulls, in a cycle that begins after this call. It says whether the cycle got to the end. */
  sync(): Promise<boolean> {
    if (this.latestCycle && this.isCycleQueued) return this.latestCycle;
    this.isCycleQueued = true;
    this.latestCycle = this.ports.exclusively(`sync ${this.ports.accountId}`, async () => {
      this.isCycleQueued = false;
      const { status } = this.device;
      const ended = { syncing: false, progress: null, storageFailed: false };
      status.setState({ syncing: true });
      try {
        await this.cycle();
        status.setState({
          ...ended,
          reachable: true,
          incomplete: this.device.damaged,
          syncedAt: this.ports.now(),
        });
        return true;
      } catch (error) {
        status.setState(
          error instanceof ApiError ? { ...ended, reachable: false } : { ...ended, storageFailed: true },
        );
        return false;
      }
    });
    return this.latestCycle;
  }

  private async cycle(): Promise<void> {
    const { device } = this;
    await device.opened();
    await device.changeOutbox(() => device.outbox.refresh({ thorough: true }));
    let position = (await device.position()) ?? (await firstPosition(device));
    if (device.damaged) {
      position = { ...position, cursor: 0, filled: false };
      await device.cache.setNote('position', position);
      device.damaged = false;
    }
    for (;;) {
      await sendOutbox(device, position.epoch);
      const { epoch } = await pull(device, position);
      if (epoch === position.epoch) return;
      position = await recover(device, epoch);
    }
  }
}
