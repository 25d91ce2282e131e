import { dequal } from 'dequal';

interface ListedRow {
  id: string;
  vehicleId: string | null;
}

/** Must tell any two rows apart. */
export type Order<Row> = (a: Row, b: Row) => number;

// Past this many changes, sorting once is quicker than finding a place for each.
const MOST_PLACED_SINGLY = 64;

function placeOf<Row>(list: readonly Row[], row: Row, order: Order<Row>): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(list[middle] as Row, row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Rows of one kind, with a sorted list for each vehicle and one for all. What has not changed keeps its identity. */
export class SortedRows<Row extends ListedRow> {
  private readonly rows = new Map<string, Row>();
  private readonly lists = new Map<string | undefined, readonly Row[]>();

  constructor(private readonly order: Order<Row>) {}

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  list(vehicleId?: string): readonly Row[] {
    let list = this.lists.get(vehicleId);
    if (!list) {
      list =
        vehicleId === undefined
          ? [...this.rows.values()].sort(this.order)
          : this.list().filter((row) => row.vehicleId === vehicleId);
      this.lists.set(vehicleId, list);
    }
    return list;
  }

  /** Looks again at the rows with these ids. */
  refresh(ids: Iterable<string>, rowOf: (id: string) => Row | undefined): void {
    const gone: Row[] = [];
    const come: Row[] = [];
    for (const id of ids) {
      const [before, after] = [this.rows.get(id), rowOf(id)];
      if (dequal(before, after)) continue;
      if (before) gone.push(before);
      if (after) come.push(after);
      if (after) this.rows.set(id, after);
      else this.rows.delete(id);
    }
    for (const [vehicleId, list] of this.lists) {
      const belongs = (row: Row): boolean => vehicleId === undefined || row.vehicleId === vehicleId;
      const [leaving, joining] = [gone.filter(belongs), come.filter(belongs)];
      const changes = leaving.length + joining.length;
      if (changes > MOST_PLACED_SINGLY) this.lists.delete(vehicleId);
      else if (changes > 0) this.lists.set(vehicleId, this.moved(list, leaving, joining));
    }
  }

  private moved(list: readonly Row[], leaving: readonly Row[], joining: readonly Row[]): Row[] {
    const next = list.slice();
    for (const row of leaving) next.splice(placeOf(next, row, this.order), 1);
    for (const row of joining) next.splice(placeOf(next, row, this.order), 0, row);
    return next;
  }
}
