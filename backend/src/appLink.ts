/** What every link that opens the app begins with. */
export const APP_LINK = 'odomark://';
