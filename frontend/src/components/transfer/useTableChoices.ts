import {
  missingField,
  type ImportAnswers,
  type ImportColumns,
  type ImportLayout,
  type ImportTable,
  type Vehicle,
} from '@odomark/core';
import { useMemo, useState } from 'react';
import { useFormat } from '../../format';
import { useRecords } from '../../store/entries';
import type { TableOrder } from '../../store/imports';

interface TableChoices {
  /** The spreadsheet as it is mapped now. An app's export has nothing to map. */
  sheet: ImportTable | undefined;
  /** What must be chosen before there can be an order. */
  missing: 'vehicle' | 'date' | 'amount' | undefined;
  order: TableOrder | null;
  mapColumns(columns: ImportColumns): void;
  answer(answer: ImportAnswers): void;
}

/** Units and currency start as the user's own, in plain sight. What could garble a file starts unanswered. */
function useSuggestedAnswers(vehicle: Vehicle | undefined): ImportAnswers {
  const { units, defaultCurrency } = useFormat();
  const { distanceUnit, volumeUnit, economyUnit } = units;
  const currency = useRecords('expenses', vehicle?.id ?? '')[0]?.currency ?? defaultCurrency;
  const quantityUnit = vehicle?.fuelType === 'electric' ? 'kWh' : volumeUnit;
  const gallon = volumeUnit === 'ukGal' || economyUnit === 'ukMpg' ? 'ukGal' : 'usGal';
  return useMemo(
    () => ({ distanceUnit, quantityUnit, gallon, currency, tanks: 'full' }),
    [distanceUnit, quantityUnit, gallon, currency],
  );
}

export function useTableChoices(read: ImportLayout, vehicle: Vehicle | undefined): TableChoices {
  const [layout, setLayout] = useState(read);
  const [given, setGiven] = useState<ImportAnswers>({});
  const suggested = useSuggestedAnswers(vehicle);
  const vehicleId = vehicle?.id;
  const sheet = layout.source === 'spreadsheet' ? layout.tables[0] : undefined;
  const missing = vehicleId ? sheet && missingField(sheet.columns) : 'vehicle';
  const order = useMemo(
    () => (vehicleId && !missing ? { layout, vehicleId, answers: { ...suggested, ...given } } : null),
    [layout, vehicleId, missing, suggested, given],
  );
  return {
    sheet,
    missing,
    order,
    mapColumns: (columns) =>
      setLayout({ ...read, tables: read.tables.map((table) => ({ ...table, columns })) }),
    answer: (answer) => setGiven((earlier) => ({ ...earlier, ...answer })),
  };
}
