import type { ReactElement } from 'react';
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

export function PermissionHelp({ permission, onRequest, compact }: PermissionHelpProps): ReactElement {
  const t = useT();
  const settings: LabelledAction = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: () => services().system.openSettings(),
  };
  const allow: LabelledAction = { label: t('record.permission.allow'), icon: 'location', onPress: onRequest };
  const help = {
    title: t(`record.permission.${permission}.title`),
    message: t(`record.permission.${permission}.message`),
    action: permission === 'unasked' ? allow : settings,
  };
  if (compact) return <Banner icon="location" {...help} />;
  return (
    <EmptyState icon="location-outline" tone={permission === 'unasked' ? 'brand' : 'amber'} {...help}>
      {permission === 'unasked' && <Button variant="ghost" {...settings} />}
    </EmptyState>
  );
}
