import { sql } from '../../database/sql';
import { AllowanceEntity } from '../../entities/signIn';
import type { OpenCall } from '../../http/handler';
import { digest } from './secrets';

/** How often something may happen. Counted in PostgreSQL, so that it holds across processes and restarts. */
export interface Allowance {
  subject: string;
  times: number;
  hours: number;
}

function keyOf({ services }: OpenCall, { subject, hours }: Allowance): string {
  return digest(services.settings, 'allowance', subject, String(hours));
}

/** False when the allowance is used up. */
export async function spend(call: OpenCall, allowance: Allowance): Promise<boolean> {
  const counted = await sql(
    call.db,
    `INSERT INTO allowances AS a (key, used, expires_at) VALUES ($1, 1, now() + make_interval(hours => $2))
     ON CONFLICT (key) DO UPDATE SET
       used = CASE WHEN a.expires_at > now() THEN a.used + 1 ELSE 1 END,
       expires_at = CASE WHEN a.expires_at > now() THEN a.expires_at ELSE excluded.expires_at END
     WHERE a.expires_at <= now() OR a.used < $3::bigint
     RETURNING 1`,
    [keyOf(call, allowance), allowance.hours, allowance.times],
  );
  return counted.length > 0;
}

export async function refund(call: OpenCall, allowance: Allowance): Promise<void> {
  await call.db.decrement(AllowanceEntity, { key: keyOf(call, allowance) }, 'used', 1);
}
