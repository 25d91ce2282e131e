import { EntitlementEntity } from './entitlement';
import { PhotoEntity } from './photo';
import { DocumentEntity, ExpenseEntity, MaintenanceEntity } from './records';
import { RouteEntity, RouteViewEntity, ZoneEntity } from './route';
import { BlockEntity, FriendshipEntity, LikeEntity, MemberEntity, ReportEntity } from './sharing';
import { AllowanceEntity, SessionEntity, SignInCodeEntity, SocialIdentityEntity } from './signIn';
import { UserEntity } from './user';
import { VehicleEntity } from './vehicle';

export const entities = [
  UserEntity,
  SessionEntity,
  SignInCodeEntity,
  AllowanceEntity,
  SocialIdentityEntity,
  PhotoEntity,
  EntitlementEntity,
  VehicleEntity,
  ExpenseEntity,
  MaintenanceEntity,
  DocumentEntity,
  RouteEntity,
  RouteViewEntity,
  ZoneEntity,
  LikeEntity,
  FriendshipEntity,
  BlockEntity,
  MemberEntity,
  ReportEntity,
];
