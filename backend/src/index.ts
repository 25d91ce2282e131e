export { buildServer } from './buildServer';
export { EntitlementEntity } from './entities/entitlement';
export { SessionEntity } from './entities/signIn';
export { UserEntity } from './entities/user';
export { createLogger } from './logger';
export { openServices, type Services } from './serverServices';
export { changeEntitlements, grantPlan } from './services/billing/plan';
export { readSettings, type Environment } from './settings';
