import {
  EntitlementEntity,
  SessionEntity,
  UserEntity,
  grantPlan,
  saveEntitlement,
  type Services,
} from '@odomark/backend';
import { Refusal, emailSchema } from '@odomark/core';
import type { FastifyInstance } from 'fastify';
import type { MailCatcher } from './mailCatcher';
import type { StorePurchase } from './stores/purchase';
import type { Stores } from './stores/stores';

/** What only the passing of time or an operator could do to an account. */
export type Controls = Record<'endSignIns' | 'grantPlan' | 'lapsePlan', (email: string) => Promise<void>>;

export function createControls({ dataSource: { manager } }: Services): Controls {
  async function idOf(email: string): Promise<string> {
    const user = await manager.findOneBy(UserEntity, { email: emailSchema.catch('').parse(email) });
    if (!user) throw new Refusal('not_found');
    return user.id;
  }

  return {
    async endSignIns(email) {
      await manager.delete(SessionEntity, { userId: await idOf(email) });
    },
    grantPlan: async (email) => grantPlan(manager, await idOf(email), null),
    // The stand-in stores are not told, so Restore brings a purchase back.
    async lapsePlan(email) {
      const userId = await idOf(email);
      const expiresAt = new Date(Date.now() - 60_000);
      for (const held of await manager.findBy(EntitlementEntity, { userId })) {
        await saveEntitlement(manager, { ...held, expiresAt });
      }
    },
  };
}

/** The dev panel's way to the controls and the caught mail. */
export function registerControls(app: FastifyInstance, controls: Controls, mail: MailCatcher): void {
  app.get<{ Querystring: { email?: string } }>('/dev/code', async ({ query }) => {
    const latest = mail.latest(query.email);
    return { email: latest?.email ?? null, code: latest?.code ?? null };
  });
  for (const [name, control] of Object.entries(controls)) {
    app.post<{ Body?: { email?: string } }>(`/dev/${name}`, async ({ body }, reply) => {
      await control(body?.email ?? '');
      return reply.code(204).send();
    });
  }
}

/** What the app's billing stand-in buys from and restores from. */
export function registerShop(app: FastifyInstance, stores: Stores): void {
  const receiptOf = ({ platform, receipt }: StorePurchase): object => ({ platform, receipt });
  app.post<{ Body: Partial<StorePurchase> }>('/dev/purchases', async ({ body }) =>
    receiptOf(stores.buy(body)),
  );
  app.get<{ Querystring: { accountId?: string } }>('/dev/purchases', async ({ query }) =>
    stores.purchases.filter(({ accountId }) => accountId === query.accountId).map(receiptOf),
  );
}
