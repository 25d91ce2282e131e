import type { EntityManager } from 'typeorm';
import { sql } from '../database/sql';

// What a reporter types must not drive the operator's terminal, nor pass for another line of the list.
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]+/gu, ' ');
}

function describe(report: Record<string, string | null>): string {
  return Object.entries(report)
    .flatMap(([label, value]) => (value ? [`${label.padEnd(10)}${printable(value)}`] : []))
    .join('\n');
}

export async function listReports(db: EntityManager): Promise<string> {
  const reports = await sql<Record<string, string | null>>(
    db,
    `SELECT r.id AS report, to_char(r.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI "UTC"') AS made,
       reporter.username AS by, reported.username AS about, routes.id || ' ' || routes.title AS route,
       (SELECT string_agg(id || ' ' || name, ', ') FROM vehicles
        WHERE owner_id = r.user_id AND profile_visibility <> 'private' AND r.route_id IS NULL) AS vehicles,
       r.reason, r.note
     FROM reports r
     JOIN users reporter ON reporter.id = r.reporter_id
     JOIN users reported ON reported.id = r.user_id AND reported.deleted_at IS NULL
     LEFT JOIN routes ON routes.id = r.route_id
     WHERE r.resolved_at IS NULL ORDER BY r.created_at`,
  );
  return reports.map(describe).join('\n\n') || 'No open reports.';
}

export async function closeReport(db: EntityManager, id: string): Promise<void> {
  const closed = await sql(
    db,
    'UPDATE reports SET resolved_at = now() WHERE id = $1 AND resolved_at IS NULL RETURNING 1',
    [id],
  );
  if (closed.length === 0) throw new Error(`No open report has the id ${id}.`);
}
