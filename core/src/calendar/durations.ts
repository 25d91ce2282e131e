export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Elapsed time. A calendar day can be an hour longer or shorter, so count those with `plusDays`. */
export const DAY_MS = 24 * HOUR_MS;

export const DAYS_PER_MONTH = 365.25 / 12;
