import { DocumentEntity, ExpenseEntity, MaintenanceEntity } from './records';
import { RouteEntity, RouteViewEntity, ZoneEntity } from './route';
import { BlockEntity, FriendshipEntity, LikeEntity, MemberEntity, ReportEntity } from './sharing';
import { VehicleEntity } from './vehicle';

export const recordEntities = [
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
