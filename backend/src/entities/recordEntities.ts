import type { EntitySchema } from 'typeorm';

export const recordEntities: EntitySchema[] = [];
