import { may, servedStanding } from '@odomark/core';

/** The least that a client must do with the pull, as docs/api.md describes it. */
export class Replica {
  rows = new Map();
  account = null;
  cursor = undefined;
  resets = 0;

  constructor(public user) {}

  async pullPage() {
    const page = await this.user.call('pull', { query: { cursor: this.cursor } });
    if (page.reset) {
      this.resets += 1;
      this.rows.clear();
    }
    for (const { kind, id, row } of page.items) {
      if (kind === 'account') this.setAccount(row);
      else if (row) this.rows.set(`${kind}/${id}`, row);
      else this.rows.delete(`${kind}/${id}`);
    }
    this.cursor = page.cursor;
    return page;
  }

  /** Pulls to the end, and gives what arrived. */
  async pull() {
    const { items, more } = await this.pullPage();
    return more ? [...items, ...(await this.pull())] : items;
  }

  async pulledAccount() {
    await this.pull();
    return this.account;
  }

  list(kind) {
    return [...this.rows].filter(([key]) => key.startsWith(kind)).map(([, row]) => row);
  }

  setAccount(account) {
    this.account = account;
    const readable = account.vehicles.filter((vehicle) =>
      may('readRecords', servedStanding(vehicle, account.profile.id)),
    );
    for (const [key, row] of this.rows) {
      if (!key.startsWith('routes') && !readable.some(({ id }) => id === row.vehicleId))
        this.rows.delete(key);
    }
  }
}

export async function replicaOf(user) {
  const replica = new Replica(user);
  await replica.pull();
  return replica;
}
