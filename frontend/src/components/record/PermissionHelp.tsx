import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LocationPermission } from '../../device/location';
import { services } from '../../device/services';
import { useT } from '../../i18n';
import { Banner, Button, EmptyState, type LabelledAction } from '../ui';

interface PermissionHelpProps {
  permission: Exclude<LocationPermission, 'granted'>;
  onRequest(): Promise<void>;
  /** A banner, which leaves room for a drive that is already under way. */
  compact?: boolean;
}

/** On a shorter screen the picture would push the button out of sight. */
const ROOMY_HEIGHT = 740;

export function PermissionHelp({ permission, onRequest, compact }: PermissionHelpProps): ReactElement {
  const t = useT();
  const { height } = useWindowDimensions();
  const settings: LabelledAction = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: () => services().system.openSettings(permission === 'servicesOff' ? 'location' : 'app'),
  };
  const allow: LabelledAction = { label: t('record.permission.allow'), icon: 'location', onPress: onRequest };
  const help = {
    title: t(`record.permission.${permission}.title`),
    message: t(`record.permission.${permission}.message`),
    action: permission === 'unasked' ? allow : settings,
    tone: permission === 'unasked' ? 'brand' : 'amber',
  } as const;
  if (compact || height < ROOMY_HEIGHT) return <Banner icon="location" {...help} />;
  return (
    <EmptyState icon="location-outline" {...help}>
      {permission === 'unasked' && <Button variant="ghost" {...settings} />}
    </EmptyState>
  );
}
