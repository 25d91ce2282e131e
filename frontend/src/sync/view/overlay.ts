import {
  RECORD_KINDS,
  applyWrite,
  isRecordKind,
  may,
  servedStanding,
  type EntryKind,
  type EntryRows,
  type EntryWrite,
  type PhotoTarget,
  type Profile,
  type RowLookup,
} from '@odomark/core';
import { isEntryItem, parentOf, type QueueItem } from '../queue/item';
import type { Cache } from '../storage/cache';

type Tables<Absent> = { [Kind in EntryKind]: Map<string, EntryRows[Kind] | Absent> };

/** The server's rows with the queue's writes applied on top. */
export class Overlay {
  profile: Profile;
  /** Every entry that a write has changed, in order. */
  readonly touched: { kind: EntryKind; id: string }[] = [];
  /** The entries that a write has deleted. */
  readonly deleted = new Set<string | undefined>();
  private readonly served: Tables<never>;
  private readonly written: Tables<null> = {
    vehicles: new Map(),
    routes: new Map(),
    expenses: new Map(),
    maintenance: new Map(),
    documents: new Map(),
  };

  constructor({ account, shards }: Cache) {
    this.profile = account.profile;
    this.served = {
      vehicles: new Map(account.vehicles.map((vehicle) => [vehicle.id, vehicle])),
      routes: shards.routes.rows,
      expenses: shards.expenses.rows,
      maintenance: shards.maintenance.rows,
      documents: shards.documents.rows,
    };
  }

  readonly rowOf: RowLookup = (kind, id) => {
    const written = this.written[kind].get(id);
    return written === undefined ? this.served[kind].get(id) : (written ?? undefined);
  };

  all<Kind extends EntryKind>(kind: Kind): EntryRows[Kind][] {
    const ids = new Set([...this.served[kind].keys(), ...this.written[kind].keys()]);
    return [...ids].map((id) => this.rowOf(kind, id)).filter((row) => row !== undefined);
  }

  apply(item: QueueItem): void {
    if (item.photoOf) this.applyPhoto(item.photoOf, item.entryId, item.method === 'PUT');
    else if (isEntryItem(item)) this.applyEntry(item);
    else this.profile = { ...this.profile, ...item.body, updatedAt: item.updatedAt };
  }

  private applyEntry(item: QueueItem & { kind: EntryKind }): void {
    const { kind, entryId: id, method, body, figures, updatedAt } = item;
    // The server has it already, and may have later edits of it.
    if (method === 'PUT' && this.rowOf(kind, id)) return;
    if (method === 'PUT' && isRecordKind(kind) && !this.showsRecordsOf(parentOf(item))) return;

    const fields = figures ? { ...body, ...figures } : (body ?? undefined);
    const write = { kind, id, method, fields } as EntryWrite;
    for (const change of applyWrite(write, this.rowOf, { author: this.profile, updatedAt })) {
      this.set(change.kind, change.id, change.row);
    }
    if (method === 'DELETE') this.deleted.add(id);
    if (method === 'DELETE' && kind === 'vehicles') this.followVehicleDeletion(id);
  }

  private showsRecordsOf(vehicleId = ''): boolean {
    const vehicle = this.rowOf('vehicles', vehicleId);
    return vehicle !== undefined && may('readRecords', servedStanding(vehicle, this.profile.id));
  }

  private followVehicleDeletion(vehicleId: string): void {
    for (const kind of RECORD_KINDS) {
      for (const record of this.all(kind))
        if (record.vehicleId === vehicleId) this.set(kind, record.id, null);
    }
    for (const route of this.all('routes')) {
      if (route.vehicleId === vehicleId) this.set('routes', route.id, { ...route, vehicleId: null });
    }
  }

  private applyPhoto(target: PhotoTarget, key: string, added: boolean): void {
    if (target.kind === 'avatar') {
      if (added) this.profile = { ...this.profile, avatarKey: key };
      else if (this.profile.avatarKey === key) this.profile = { ...this.profile, avatarKey: null };
      return;
    }
    const row = this.rowOf(target.kind, target.id);
    if (!row || row.photoKeys.includes(key) === added) return;
    const photoKeys = added ? [...row.photoKeys, key] : row.photoKeys.filter((other) => other !== key);
    this.set(target.kind, target.id, { ...row, photoKeys });
  }

  private set<Kind extends EntryKind>(kind: Kind, id: string, row: EntryRows[Kind] | null): void {
    this.written[kind].set(id, row);
    this.touched.push({ kind, id });
    if (row) this.deleted.delete(id);
    else this.deleted.add(id);
  }
}
