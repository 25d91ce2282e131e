import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { userSummarySchema } from './user';

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  /** The other person. */
  user: userSummarySchema,
  createdAt: instantSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;
