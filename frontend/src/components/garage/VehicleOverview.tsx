import type { Vehicle } from '@odomark/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { useMay } from '../../store/vehicles';
import { CATEGORY_LOOKS, radius, space, themedStyles, VEHICLE_ICONS, VISIBILITY_LOOKS } from '../../theme';
import { PhotoGallery } from '../photos';
import { Button, FigureTile, Pill, Row, RowGroup, Section, Text, TileGrid } from '../ui';
import { usualFill } from './expenses/fills';
import { makeLine } from './vehicle/makeLine';
import { VehicleBadges } from './vehicle/VehicleBadges';
import { VehicleSilhouette } from './vehicle/VehicleSilhouette';

interface VehicleOverviewProps {
  vehicle: Vehicle;
  photos: readonly Photo[];
  /** Someone else's vehicle, whose photos stay off this phone's disk. */
  served?: boolean;
  onAddPhoto?(): Promise<void>;
  children?: ReactNode;
}

/** All that anyone who may see a vehicle is shown. It holds nothing from the records. */
export function VehicleOverview({
  vehicle,
  photos,
  served,
  onAddPhoto,
  children,
}: VehicleOverviewProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const owned = useMay(vehicle, 'restrict');
  const { value, unit } = useFormat().odometer(vehicle.odometerKm);
  const { kind, make, model, year, plate, profileVisibility } = vehicle;

  return (
    <>
      <PhotoGallery photos={photos} served={served} />
      {photos.length === 0 && (
        <View style={styles.noPhoto}>
          <VehicleSilhouette kind={kind} width={220} />
          {onAddPhoto && (
            <Button
              variant="outline"
              size="small"
              icon="camera-outline"
              label={t('photos.add')}
              onPress={onAddPhoto}
            />
          )}
        </View>
      )}
      <View>
        <Text color="muted">{makeLine(vehicle, t)}</Text>
        <Text variant="display">{vehicle.name}</Text>
        <View style={styles.badges}>
          <VehicleBadges vehicle={vehicle} />
          {owned && (
            <Pill
              {...VISIBILITY_LOOKS[profileVisibility]}
              label={t(`common.visibility.${profileVisibility}`)}
            />
          )}
        </View>
      </View>
      <TileGrid>
        <FigureTile tone="blue" label={t('garage.field.odometer')} value={value} unit={unit} />
        <FigureTile
          tone={CATEGORY_LOOKS[usualFill(vehicle)].tone}
          label={t('garage.field.fuelType')}
          value={t(`common.fuelType.${vehicle.fuelType}`)}
        />
      </TileGrid>
      <Section title={t('garage.section.details')}>
        <RowGroup>
          <Row
            icon={VEHICLE_ICONS[kind]}
            label={t('garage.field.kind')}
            value={t(`common.vehicleKind.${kind}`)}
          />
          {make ? <Row icon="ribbon" label={t('garage.field.make')} value={make} /> : null}
          {model ? <Row icon="pricetag" label={t('garage.field.model')} value={model} /> : null}
          {year ? <Row icon="calendar" label={t('garage.field.year')} value={String(year)} /> : null}
          {plate ? <Row icon="card" label={t('garage.field.plate')} value={plate} /> : null}
          {!owned && <Row icon="person" label={t('garage.field.owner')} value={vehicle.owner.username} />}
        </RowGroup>
      </Section>
      {children}
    </>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  noPhoto: {
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.panel,
    backgroundColor: tones.brand.fill,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
}));
