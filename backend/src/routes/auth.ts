import { SessionEntity } from '../entities/signIn';
import type { Handlers } from '../http/handler';
import { accountFor } from '../services/account/users';
import { mailCode, redeemCode } from '../services/auth/codes';
import { refreshSession, startSession } from '../services/auth/sessions';
import { finishSocialSignIn, startSocialSignIn } from '../services/auth/socialFlow';

export const authHandlers = {
  requestCode: ({ body }, call) => mailCode(call, 'signIn', body.email),

  async signIn({ body }, call) {
    await redeemCode(call, 'signIn', body);
    return startSession(call, await accountFor(call.db, body.email));
  },

  startSocialSignIn: async ({ body }, { services }) => ({ url: await startSocialSignIn(services, body) }),

  finishSocialSignIn: ({ body }, call) => finishSocialSignIn(call, body),

  refresh: ({ body }, call) => refreshSession(call, body.refreshToken),

  async signOut(_input, { db, sessionId }) {
    await db.delete(SessionEntity, { id: sessionId });
  },
} satisfies Handlers;
