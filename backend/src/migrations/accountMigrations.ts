import { Accounts1799000000000 } from './1799000000000-accounts';

export const accountMigrations = [Accounts1799000000000];
