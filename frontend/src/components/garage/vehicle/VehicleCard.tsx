import type { Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { usePhotos } from '../../../store/photos';
import { radius, shadow, space, themedStyles } from '../../../theme';
import { PhotoLabel, PhotoView } from '../../photos';
import { Card, Pill, Tag, Text, Touchable } from '../../ui';
import { URGENCY_TONES } from '../alerts/due';
import type { Alert } from '../alerts/useAlerts';
import { makeLine } from './makeLine';
import { VehicleBadges } from './VehicleBadges';
import { VehicleShortcuts } from './VehicleShortcuts';
import { VehicleSilhouette } from './VehicleSilhouette';

interface VehicleCardProps {
  vehicle: Vehicle;
  /** Most pressing first. */
  alerts: readonly Alert[];
  /** Half a phone wide. */
  narrow: boolean;
}

export function VehicleCard({ vehicle, alerts, narrow }: VehicleCardProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, plate } = vehicle;
  const photos = usePhotos({ kind: 'vehicles', id });
  const odometer = useFormat().odometer(vehicle.odometerKm);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Vehicle', { id })} style={styles.opener}>
        <View style={[styles.picture, narrow && styles.narrowPicture]}>
          <VehicleSilhouette kind={vehicle.kind} width={narrow ? 120 : 220} />
          {photos[0] && (
            <PhotoView
              address={photos[0].thumbnail}
              served={vehicle.membership !== null}
              style={StyleSheet.absoluteFill}
            />
          )}
          {photos[0] && !narrow && (
            <PhotoView
              address={photos[0].full}
              served={vehicle.membership !== null}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.tags, styles.badges]}>
            <VehicleBadges vehicle={vehicle} />
            {alerts[0] && (
              <Pill
                tone={URGENCY_TONES[alerts[0].urgency]}
                icon="warning"
                label={t('garage.badge.due', { count: alerts.length })}
              />
            )}
          </View>
          {photos.length > 1 && <PhotoLabel text={String(photos.length)} />}
        </View>
        <View style={styles.body}>
          <View>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {makeLine(narrow ? { ...vehicle, model: '' } : vehicle, t)}
            </Text>
            <Text variant={narrow ? 'subheading' : 'heading'} numberOfLines={2}>
              {name}
            </Text>
          </View>
          <View style={narrow ? styles.stacked : styles.spread}>
            <View style={styles.tags}>
              <Tag label={t(`common.fuelType.${vehicle.fuelType}`)} />
              {plate ? <Tag label={plate} /> : null}
            </View>
            <Text variant="figure">
              {odometer.value}
              <Text nested variant="caption" color="muted">{` ${odometer.unit}`}</Text>
            </Text>
          </View>
        </View>
      </Touchable>
      <VehicleShortcuts vehicle={vehicle} narrow={narrow} />
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  card: { flexGrow: 1, borderRadius: radius.large, boxShadow: shadow.card },
  opener: { flexGrow: 1 },
  picture: {
    height: 140,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.lg,
    backgroundColor: tones.brand.fill,
  },
  narrowPicture: { height: 104, paddingBottom: space.md },
  badges: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  body: { flexGrow: 1, gap: 6, padding: space.md },
  stacked: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
