import { randomUUID } from 'node:crypto';
import { Refusal, type EndpointRequest } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { RouteEntity } from '../../entities/route';
import { ReportEntity } from '../../entities/sharing';
import { requireRight } from '../access/standingOn';
import { requireUser } from '../social/people';

async function authorOf(db: EntityManager, readerId: string, id: string): Promise<string> {
  await requireRight(db, readerId, 'view', { kind: 'routes', id });
  const route = await db.findOne(RouteEntity, { where: { id }, lock: { mode: 'for_key_share' } });
  if (!route) throw new Refusal('not_found');
  return route.userId;
}

/** A user can be reported across a block. A report that is already open is not filed twice. */
export function fileReport(
  manager: EntityManager,
  reporterId: string,
  { subject, subjectId, reason, note }: EndpointRequest<'report'>['body'],
): Promise<void> {
  return manager.transaction(async (db) => {
    const routeId = subject === 'route' ? subjectId : null;
    const { user, relation } = await requireUser(
      db,
      reporterId,
      routeId ? await authorOf(db, reporterId, routeId) : subjectId,
    );
    if (relation === 'owner') throw new Refusal('invalid', { subjectId: 'yourself' });
    const report = { id: randomUUID(), reporterId, userId: user.id, routeId, reason, note };
    await db.createQueryBuilder().insert().into(ReportEntity).values(report).orIgnore().execute();
  });
}
