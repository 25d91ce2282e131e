import { z } from 'zod';
import {
  SOCIAL_PROVIDERS,
  STORE_PLATFORMS,
  emailSchema,
  instantSchema,
  problem,
  profileFieldsSchema,
  profileSchema,
  text,
} from '../model';
import { merged, type Endpoint } from './shapes';

const secret = text(4096).min(1);
const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: profileSchema,
  /** True where this sign-in made the account. */
  newAccount: z.boolean().optional(),
});

const serverConfigSchema = z.object({
  socialProviders: z.array(z.enum(SOCIAL_PROVIDERS)),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactUrl: z.string().nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const accountEndpoints = {
  health: { method: 'GET', path: '/health', open: true },
  getConfig: { method: 'GET', path: '/config', open: true, reply: serverConfigSchema },
  requestCode: { method: 'POST', path: '/auth/code', open: true, body: z.object({ email: emailSchema }) },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    open: true,
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/, problem('badCode')),
    }),
    reply: sessionSchema,
  },
  /** `challenge` is the SHA-256, in hex, of a verifier that stays in the app. */
  startSocialSignIn: {
    method: 'POST',
    path: '/auth/social',
    open: true,
    body: z.object({
      provider: z.enum(SOCIAL_PROVIDERS),
      challenge: z.string().regex(/^[0-9a-f]{64}$/),
      returnUrl: text(500),
    }),
    reply: z.object({ url: z.string() }),
  },
  finishSocialSignIn: {
    method: 'POST',
    path: '/auth/social/session',
    open: true,
    body: z.object({ code: secret, verifier: secret }),
    reply: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    open: true,
    body: z.object({ refreshToken: secret }),
    reply: sessionSchema,
  },
  signOut: { method: 'DELETE', path: '/auth/session' },
  getProfile: { method: 'GET', path: '/me', reply: profileSchema },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    body: profileFieldsSchema.extend({ updatedAt: instantSchema }).partial(),
    reply: profileSchema.extend(merged),
  },
  deleteAccount: { method: 'DELETE', path: '/me' },
  /** `receipt` is Apple's transaction id or Google's purchase token. */
  reportPurchase: {
    method: 'POST',
    path: '/me/purchases',
    body: z.object({ platform: z.enum(STORE_PLATFORMS), receipt: secret }),
    reply: profileSchema,
  },
} satisfies Record<string, Endpoint>;
