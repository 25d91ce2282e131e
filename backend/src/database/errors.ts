import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

// SQLSTATE classes: connection, rolled-back transaction, lack of resources, operator's intervention.
// Then a standby after a failover, a transaction left idle, a closed database, and the socket's own errors.
const PASSING_CODES =
  /^((08|40|53|57)...|25006|25P03|55000|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;
// node-postgres gives these no code.
const PASSING_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|^connect ENOENT/;

/** Whether the same request may succeed in a moment. */
export function isPassingFailure(error: unknown): boolean {
  if (error instanceof QueryRunnerAlreadyReleasedError) return true;
  if (error instanceof QueryRunnerProviderAlreadyReleasedError) return true;
  if (!(error instanceof Error)) return false;
  return ('code' in error && PASSING_CODES.test(String(error.code))) || PASSING_MESSAGES.test(error.message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}
