import { Accounts1799000000000 } from './1799000000000-accounts';
import { Entries1799000001000 } from './1799000001000-entries';
import { Sharing1799000002000 } from './1799000002000-sharing';

export const migrations = [Accounts1799000000000, Entries1799000001000, Sharing1799000002000];
