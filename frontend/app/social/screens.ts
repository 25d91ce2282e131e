import type { ScreenSet } from '../navigation/screenSet';
import { FriendsScreen } from './FriendsScreen';
import { InviteScreen } from './InviteScreen';
import { SharedRouteScreen } from './SharedRouteScreen';
import { UserScreen } from './UserScreen';
import { VehicleProfileScreen } from './VehicleProfileScreen';

export const socialScreens = {
  Friends: FriendsScreen,
  Invite: InviteScreen,
  SharedRoute: SharedRouteScreen,
  User: UserScreen,
  VehicleProfile: VehicleProfileScreen,
} satisfies ScreenSet;
