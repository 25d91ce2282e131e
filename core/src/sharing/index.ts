export * from './friendships';
export * from './invites';
export * from './routeZones';
export * from './served';
