import { Entries1799000001000 } from './1799000001000-entries';
import { Sharing1799000002000 } from './1799000002000-sharing';

export const recordMigrations = [Entries1799000001000, Sharing1799000002000];
