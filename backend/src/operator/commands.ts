import { daySchema, idSchema } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { JOBS } from '../jobs/jobs';
import type { Services } from '../serverServices';
import { deleteAccount } from '../services/account/deleteAccount';
import { readProfile } from '../services/account/profile';
import { grantPlan } from '../services/billing/plan';
import { takeDownRoute, takeDownVehicle } from '../services/moderation/takeDown';
import { findUser } from './findUser';
import { closeReport, listReports } from './reports';
import { resetProfile } from './resetProfile';

/** Gives what to print. */
type Run = (services: Services) => Promise<string>;

interface Command {
  usage: string;
  summary: string;
  /** Undefined unless the words are this command's name and arguments. */
  match(words: string[]): Run | undefined;
}

function command<Arguments>(
  usage: string,
  summary: string,
  schema: z.ZodType<Arguments>,
  run: (given: Arguments, db: EntityManager, services: Services) => Promise<string | void>,
): Command {
  function match([name, ...rest]: string[]): Run | undefined {
    const given = schema.safeParse(rest);
    if (name !== usage.split(' ')[0] || !given.success) return undefined;
    return async (services) => (await run(given.data, services.dataSource.manager, services)) ?? 'Done.';
  }
  return { usage, summary, match };
}

async function setGrant(
  { dataSource: { manager }, settings }: Services,
  user: string,
  end: Date | null,
): Promise<string> {
  const { id } = await findUser(manager, user);
  await grantPlan(manager, id, end);
  const { username, plan, planExpiresAt } = await readProfile(manager, settings, id);
  if (plan === 'free') return `${username} has the free plan.`;
  return `${username} has Odomark GTR ${planExpiresAt ? `until ${planExpiresAt}` : 'with no end'}.`;
}

const JOB_NAMES = Object.keys(JOBS) as (keyof typeof JOBS)[];
const TAKE_DOWN = { route: takeDownRoute, vehicle: takeDownVehicle };
const oneUser = z.tuple([z.string()]);

const COMMANDS = [
  command(
    'grant-plan USER [YYYY-MM-DD]',
    'Gives Odomark GTR through that day (UTC), or with no end',
    z.tuple([z.string(), daySchema.optional()]),
    ([user, day], _db, services) => setGrant(services, user, day ? new Date(`${day}T23:59:59Z`) : null),
  ),
  command('end-grant USER', 'Ends a grant; a purchase still counts', oneUser, ([user], _db, services) =>
    setGrant(services, user, new Date()),
  ),
  command('reports', 'Lists the open reports, oldest first', z.tuple([]), (_none, db) => listReports(db)),
  command('close-report ID', 'Takes a report off that list', z.tuple([idSchema]), ([id], db) =>
    closeReport(db, id),
  ),
  command(
    'take-down route|vehicle ID',
    'Makes it private for good; its owner keeps it',
    z.tuple([z.enum(['route', 'vehicle']), idSchema]),
    async ([kind, id], db) => {
      if (!(await TAKE_DOWN[kind](db, id))) throw new Error(`No ${kind} has the id ${id}.`);
    },
  ),
  command(
    'reset-profile USER',
    'Removes the avatar and replaces the username',
    oneUser,
    async ([user], db) => `${user} is now ${await resetProfile(db, (await findUser(db, user)).id)}.`,
  ),
  command('delete-account USER', 'Deletes the account, as its owner would', oneUser, async ([user], db) =>
    deleteAccount(db, (await findUser(db, user)).id),
  ),
  command('run-job JOB', 'Runs a job now', z.tuple([z.enum(JOB_NAMES)]), ([name], _db, services) =>
    JOBS[name].run(services),
  ),
];

const USAGE = [
  'Usage: npm run -s operator -w backend -- COMMAND',
  ...COMMANDS.map(({ usage, summary }) => `  ${usage.padEnd(30)}${summary}`),
  'USER is a username, an e-mail address or an id.',
  `JOB is one of ${JOB_NAMES.join(', ')}.`,
].join('\n');

export function findCommand(words: string[]): Run {
  const run = COMMANDS.map(({ match }) => match(words)).find(Boolean);
  if (!run) throw new Error(USAGE);
  return run;
}
