import { SOCIAL_PROVIDERS } from '@odomark/core';
import { sql } from '../database/sql';
import type { Handlers } from '../http/handler';

export const statusHandlers = {
  async health(_input, { db }) {
    await sql(db, 'SELECT 1');
  },

  getConfig: async (_input, { services: { settings } }) => ({
    socialProviders: SOCIAL_PROVIDERS.filter((provider) => settings[provider]),
    termsUrl: settings.termsUrl ?? null,
    privacyUrl: settings.privacyUrl ?? null,
    contactUrl: settings.contactUrl ?? null,
  }),
} satisfies Handlers;
