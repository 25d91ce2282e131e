import type { MigrationInterface } from 'typeorm';

export const recordMigrations: (new () => MigrationInterface)[] = [];
