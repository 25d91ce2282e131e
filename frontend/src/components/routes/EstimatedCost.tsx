import { estimatedDriveCost, type Route, type Vehicle } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { today } from '../../store/clock';
import { useLoaded, useRecords } from '../../store/entries';
import { useMay, useVehicle } from '../../store/vehicles';
import { Row, RowGroup, Skeleton } from '../ui';

/** Nothing unless the user may read the vehicle's records, since the figure would give its costs away. */
export function EstimatedCost({ route }: { route: Route }): ReactElement | null {
  const vehicle = useVehicle(route.vehicleId);
  const mayRead = useMay(vehicle, 'readRecords');
  return vehicle && mayRead ? <CostRow vehicle={vehicle} distanceM={route.distanceM} /> : null;
}

interface CostRowProps {
  vehicle: Vehicle;
  distanceM: number;
}

function CostRow({ vehicle, distanceM }: CostRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const expenses = useRecords('expenses', vehicle.id);
  const maintenance = useRecords('maintenance', vehicle.id);
  const loaded = [useLoaded('expenses'), useLoaded('maintenance')];
  const cost = useMemo(
    () => estimatedDriveCost({ expenses, maintenance }, distanceM, today()),
    [expenses, maintenance, distanceM],
  );
  if (loaded.includes(false)) return <Skeleton height={80} />;

  const isKnown = cost.length > 0;
  return (
    <RowGroup>
      <Row
        icon="wallet"
        tone="green"
        label={t('routes.cost.title')}
        value={isKnown ? format.moneyList(cost) : undefined}
        hint={t(isKnown ? 'routes.cost.basis' : 'routes.cost.unknown', { vehicle: vehicle.name })}
      />
    </RowGroup>
  );
}
