import type { ScreenSet } from '../navigation/screenSet';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';
import { ProfileScreen } from './ProfileScreen';
import { SubscriptionScreen } from './SubscriptionScreen';
import { UnitsScreen } from './UnitsScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  Units: UnitsScreen,
  Subscription: SubscriptionScreen,
  NeedsAttention: NeedsAttentionScreen,
  DeleteAccount: DeleteAccountScreen,
} satisfies ScreenSet;
