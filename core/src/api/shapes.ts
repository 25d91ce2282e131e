import { z } from 'zod';
import { LIMITS, idSchema, instantSchema } from '../model';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. */
  path: string;
  /** Needs no bearer token. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
}

export const byId = z.object({ id: idSchema });

export const cursorSchema = z.string().max(16_000).optional();

export const pageQuery = z.object({
  cursor: cursorSchema,
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageItems).default(50),
});

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), cursor: z.string().nullable() });
}

export const stamped = { updatedAt: instantSchema };

/** The fields of a write that a later edit had already beaten. */
export const merged = { lostFields: z.array(z.string()) };
