import { EntitlementEntity } from './entitlement';
import { PhotoEntity } from './photo';
import { AllowanceEntity, SessionEntity, SignInCodeEntity, SocialIdentityEntity } from './signIn';
import { UserEntity } from './user';

export const accountEntities = [
  UserEntity,
  SessionEntity,
  SignInCodeEntity,
  AllowanceEntity,
  SocialIdentityEntity,
  PhotoEntity,
  EntitlementEntity,
];
