import {
  activePlan,
  may,
  readOnlyVehicleIds,
  servedStanding,
  withOdometer,
  type Account,
  type EntryKind,
  type EntryRows,
  type Plan,
  type Vehicle,
} from '@odomark/core';
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QueueItem } from '../queue/item';
import type { Queue } from '../queue/queue';
import { LISTED_KINDS, type Cache, type ListedKind } from '../storage/cache';
import { byDate, byExpiry, byStart, ownThenOldest } from './orders';
import { Overlay } from './overlay';
import { SortedRows } from './sortedRows';

interface ViewState extends Account {
  plan: Plan;
}

function keepIfEqual<Value>(before: Value | undefined, after: Value): Value {
  return dequal(before, after) ? (before as Value) : after;
}

/** What screens show. Its store holds the account, and also tells its listeners when any list changes. */
export class View {
  readonly store: StoreApi<ViewState>;
  private overlay: Overlay;
  private readonly loads = new Map<ListedKind, Promise<void>>();
  private readonly loaded = new Set<ListedKind>();
  private readonly tables: { [Kind in ListedKind]: SortedRows<EntryRows[Kind]> } = {
    routes: new SortedRows(byStart),
    expenses: new SortedRows<EntryRows['expenses']>(byDate),
    maintenance: new SortedRows<EntryRows['maintenance']>(byDate),
    documents: new SortedRows(byExpiry),
  };

  constructor(
    private readonly cache: Cache,
    private readonly queue: Queue,
    private readonly now: () => number,
  ) {
    this.overlay = new Overlay(cache);
    this.store = createStore<ViewState>(() => ({ ...cache.account, plan: 'free' }));
    queue.watcher = { added: (items) => this.extend(items), rearranged: () => this.rebuild() };
    this.rebuild();
  }

  get state(): ViewState {
    return this.store.getState();
  }

  isLoaded(kind: ListedKind): boolean {
    return this.loaded.has(kind);
  }

  async load(kinds: readonly ListedKind[] = LISTED_KINDS): Promise<void> {
    for (const kind of kinds) if (!this.loads.has(kind)) this.loads.set(kind, this.read(kind));
    await Promise.all(kinds.map((kind) => this.loads.get(kind)));
  }

  list<Kind extends ListedKind>(kind: Kind, vehicleId?: string): readonly EntryRows[Kind][] {
    return this.tables[kind].list(vehicleId);
  }

  row<Kind extends EntryKind>(kind: Kind, id: string): EntryRows[Kind] | undefined;
  row(kind: EntryKind, id: string): EntryRows[EntryKind] | undefined {
    if (kind === 'vehicles') return this.state.vehicles.find((vehicle) => vehicle.id === id);
    return this.tables[kind].get(id);
  }

  /** Whether a write in the queue deletes this entry. */
  isDeletedHere(id: string | undefined): boolean {
    return this.overlay.deleted.has(id);
  }

  /** Lays the queue over the cache afresh. It costs as much as the queue is long and the cache has changed. */
  rebuild(): void {
    const before = this.overlay.touched;
    this.overlay = new Overlay(this.cache);
    for (const item of this.queue.all()) if (this.queue.index.isLive(item)) this.overlay.apply(item);
    this.publish(before.concat(this.overlay.touched));
  }

  /** A subscription lapses with no write and no word from the server. */
  checkPlan(): void {
    if (activePlan(this.state.profile, this.now()) !== this.state.plan) this.publish([]);
  }

  private async read(kind: ListedKind): Promise<void> {
    await this.cache.load(kind);
    this.loaded.add(kind);
    this.rebuild();
  }

  private extend(items: readonly QueueItem[]): void {
    const known = this.overlay.touched.length;
    for (const item of items) this.overlay.apply(item);
    this.publish(this.overlay.touched.slice(known));
  }

  private publish(touched: Overlay['touched']): void {
    for (const kind of LISTED_KINDS) this.refreshTable(kind, touched);
    const { state, overlay } = this;
    const { members, friendships, blocked } = this.cache.account;
    const plan = activePlan(overlay.profile, this.now());
    this.store.setState({
      plan,
      profile: keepIfEqual(state.profile, overlay.profile),
      vehicles: keepIfEqual(state.vehicles, this.vehiclesOn(plan)),
      members: keepIfEqual(state.members, members),
      friendships: keepIfEqual(state.friendships, friendships),
      blocked: keepIfEqual(state.blocked, blocked),
    });
  }

  private refreshTable<Kind extends ListedKind>(kind: Kind, touched: Overlay['touched']): void {
    const ids = new Set(this.cache.shards[kind].takeChanged());
    for (const entry of touched) if (entry.kind === kind) ids.add(entry.id);
    this.tables[kind].refresh(ids, (id) => this.overlay.rowOf(kind, id));
  }

  private vehiclesOn(plan: Plan): Vehicle[] {
    const userId = this.overlay.profile.id;
    const vehicles = this.overlay.all('vehicles').sort(ownThenOldest(userId));
    const owned = vehicles.filter(({ ownerId }) => ownerId === userId);
    const pastPlan = readOnlyVehicleIds(owned, plan);
    return vehicles.map((vehicle) => {
      const readOnly = vehicle.ownerId === userId ? pastPlan.has(vehicle.id) : vehicle.readOnly;
      const odometerKm = this.odometerOf(vehicle, userId);
      return keepIfEqual(this.row('vehicles', vehicle.id), { ...vehicle, readOnly, odometerKm });
    });
  }

  /** The server's figure stands for the records that are not at hand: those still on disk, or not shared. */
  private odometerOf(vehicle: Vehicle, userId: string): number {
    const kinds = ['expenses', 'maintenance'] as const;
    const readings = kinds.map((kind) => withOdometer(vehicle, this.list(kind, vehicle.id)).odometerKm);
    const hasAll =
      kinds.every((kind) => this.isLoaded(kind)) &&
      this.cache.complete &&
      may('readRecords', servedStanding(vehicle, userId));
    return Math.max(...readings, hasAll ? 0 : vehicle.odometerKm);
  }
}
