import { Refusal, memberSchema, servedInviteCode, type Member } from '@odomark/core';
import { fieldsOf, selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { MemberEntity } from '../../entities/sharing';
import type { Call } from '../../http/handler';
import { userSummarySql } from '../access/relations';
import { requireRight } from '../access/standingOn';

const FIELDS = selectList({
  ...fieldsOf(MemberEntity, 'members', memberSchema),
  vehicleName: 'vehicles.name',
  owner: `(SELECT ${userSummarySql('users')} FROM users WHERE id = vehicles.owner_id)`,
  user: `(SELECT ${userSummarySql('users')} FROM users WHERE id = members.user_id)`,
});

async function membersWhere({ db, services }: Call, condition: string, value: string): Promise<Member[]> {
  const statement = `
    SELECT ${FIELDS} FROM members JOIN vehicles ON vehicles.id = vehicle_id
    WHERE ${condition} ORDER BY members.created_at, members.id`;
  return (await sql<Omit<Member, 'inviteUrl'>>(db, statement, [value])).map((member) => {
    const inviteCode = servedInviteCode(member);
    return {
      ...member,
      inviteCode,
      inviteUrl: inviteCode && `${services.settings.publicUrl}/invite/${inviteCode}`,
    };
  });
}

/** The caller checks who may see it. */
export async function readMember(call: Call, id: string): Promise<Member> {
  const [member] = await membersWhere(call, 'members.id = $1', id);
  if (!member) throw new Refusal('not_found');
  return member;
}

/** The caller checks that it can still be used. */
export async function readLinkInvite(call: Call, code: string): Promise<Member> {
  const [member] = await membersWhere(call, 'invite_code = $1', code);
  if (!member) throw new Refusal('invite_unusable');
  return member;
}

export async function listMembers(call: Call, vehicleId: string): Promise<Member[]> {
  await requireRight(call.db, call.userId, 'manageMembers', { kind: 'vehicles', id: vehicleId });
  return membersWhere(call, `vehicle_id = $1 AND status <> 'revoked'`, vehicleId);
}

/** Those of the user's own vehicles, and the user's own on other people's. */
export function listAccountMembers(call: Call): Promise<Member[]> {
  const own = 'vehicle_id = ANY(ARRAY(SELECT id FROM vehicles WHERE owner_id = $1))';
  return membersWhere(call, `(user_id = $1 OR ${own}) AND status <> 'revoked'`, call.userId);
}
