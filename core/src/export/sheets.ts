import type {
  DistanceUnit,
  DocumentType,
  ExpenseCategory,
  MaintenanceType,
  Visibility,
  VolumeUnit,
} from '../model';
import { isFill } from '../stats';
import { fromKm, fromStoredQuantity } from '../units';
import { dayCell, durationCell, momentCell, moneyCell, numberCell, type Cell, type Sheet } from './cells';
import type { Headings } from './headings';
import type { ExportContents, ExportRows } from './selection';

type Choice =
  | `expenseCategory.${ExpenseCategory}`
  | `maintenanceType.${MaintenanceType}`
  | `documentType.${DocumentType}`
  | `visibility.${Visibility}`;

/** The words and units of a sheet. A second unit adds a column beside the first. */
export interface SheetStyle {
  headings: Headings;
  choiceLabel(choice: Choice): string;
  vehicleNames: Map<string | null, string>;
  distanceUnits: readonly [DistanceUnit, ...DistanceUnit[]];
  volumeUnits: readonly [VolumeUnit, ...VolumeUnit[]];
}

type Column<Row> = readonly [heading: string, cell: (row: Row) => Cell];
type Expense = ExportRows['expenses'];

const VOLUME_SYMBOLS: Record<VolumeUnit, string> = { L: 'L', usGal: 'US gal', ukGal: 'UK gal' };
const SPEED_SYMBOLS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

function flagCell(isSet: boolean, { yes, no }: Headings, applies: boolean): Cell {
  if (isSet) return yes;
  return applies ? no : null;
}

function distanceColumns<Row>(
  heading: string,
  { distanceUnits }: SheetStyle,
  kmOf: (row: Row) => number | null,
  format: 'whole' | 'tenths' = 'whole',
): Column<Row>[] {
  return distanceUnits.map((unit) => [
    `${heading} (${unit})`,
    (row) => {
      const km = kmOf(row);
      return numberCell(km === null || unit === 'km' ? km : fromKm(km, unit), format);
    },
  ]);
}

function quantityCell({ quantity, quantityUnit }: Expense, unit: VolumeUnit): Cell {
  const asStored = quantity === null || quantityUnit === null || unit === 'L';
  return numberCell(asStored ? quantity : fromStoredQuantity(quantity, quantityUnit, unit), 'hundredths');
}

function expenseColumns(style: SheetStyle): Column<Expense>[] {
  const { headings, choiceLabel } = style;
  const [volumeUnit, ...otherUnits] = style.volumeUnits;
  return [
    [headings.date, (row) => dayCell(row.date)],
    [headings.category, (row) => choiceLabel(`expenseCategory.${row.category}`)],
    [headings.amount, (row) => moneyCell(row.amount, row.currency)],
    [headings.currency, (row) => row.currency],
    ...distanceColumns<Expense>(headings.odometer, style, (row) => row.odometerKm),
    [headings.quantity, (row) => quantityCell(row, volumeUnit)],
    [headings.unit, (row) => (row.quantityUnit === 'L' ? VOLUME_SYMBOLS[volumeUnit] : row.quantityUnit)],
    ...otherUnits.map((unit): Column<Expense> => [
      `${headings.volume} (${VOLUME_SYMBOLS[unit]})`,
      (row) => (row.quantityUnit === 'L' ? quantityCell(row, unit) : null),
    ]),
    [headings.fullTank, (row) => flagCell(row.fullTank, headings, isFill(row))],
    [headings.missedFill, (row) => flagCell(row.missedFill, headings, isFill(row))],
    [headings.station, (row) => row.station],
    [headings.note, (row) => row.note],
  ];
}

function maintenanceColumns(style: SheetStyle): Column<ExportRows['maintenance']>[] {
  const { headings, choiceLabel } = style;
  return [
    [headings.date, (row) => dayCell(row.date)],
    [headings.type, (row) => choiceLabel(`maintenanceType.${row.type}`)],
    [headings.description, (row) => row.description],
    [headings.cost, (row) => moneyCell(row.cost, row.currency)],
    [headings.currency, (row) => (row.cost === null ? null : row.currency)],
    ...distanceColumns<ExportRows['maintenance']>(headings.odometer, style, (row) => row.odometerKm),
    [headings.workshop, (row) => row.workshop],
    [headings.linked, (row) => flagCell(row.expenseId !== null, headings, row.cost !== null)],
    ...distanceColumns<ExportRows['maintenance']>(headings.repeatDistance, style, (row) => row.repeatKm),
    [headings.repeatMonths, (row) => numberCell(row.repeatMonths, 'whole')],
  ];
}

function documentColumns({ headings, choiceLabel }: SheetStyle): Column<ExportRows['documents']>[] {
  return [
    [headings.type, (row) => choiceLabel(`documentType.${row.type}`)],
    [headings.provider, (row) => row.provider],
    [headings.number, (row) => row.number],
    [headings.startDate, (row) => dayCell(row.startDate)],
    [headings.expiryDate, (row) => dayCell(row.expiryDate)],
    [headings.reminders, (row) => row.reminderDaysBefore.join(' & ')],
  ];
}

/** Figures only: a table of routes says nothing of where they went. */
function routeColumns(style: SheetStyle): Column<ExportRows['routes']>[] {
  const { headings, choiceLabel, distanceUnits } = style;
  const kmOf = (row: ExportRows['routes']): number => Math.round(row.distanceM) / 1000;
  return [
    [headings.started, (row) => momentCell(row.startedAt)],
    [headings.ended, (row) => momentCell(row.endedAt)],
    [headings.title, (row) => row.title],
    ...distanceColumns(headings.distance, style, kmOf, 'tenths'),
    [headings.movingTime, (row) => durationCell(row.movingDurationS)],
    ...distanceUnits.map((unit): Column<ExportRows['routes']> => [
      `${headings.topSpeed} (${SPEED_SYMBOLS[unit]})`,
      (row) => numberCell(Math.round(fromKm(row.topSpeedKmh, unit)), 'whole'),
    ]),
    [`${headings.climb} (m)`, (row) => numberCell(Math.round(row.elevationGainM), 'whole')],
    [`${headings.descent} (m)`, (row) => numberCell(Math.round(row.elevationLossM), 'whole')],
    [headings.visibility, (row) => choiceLabel(`visibility.${row.visibility}`)],
  ];
}

interface Layout<Row> {
  columns(style: SheetStyle): Column<Row>[];
  when(row: Row): string;
  reading?(row: Row): number | null;
}

const LAYOUTS: { [Contents in ExportContents]: Layout<ExportRows[Contents]> } = {
  expenses: { columns: expenseColumns, when: (row) => row.date, reading: (row) => row.odometerKm },
  maintenance: { columns: maintenanceColumns, when: (row) => row.date, reading: (row) => row.odometerKm },
  documents: { columns: documentColumns, when: (row) => row.expiryDate },
  routes: { columns: routeColumns, when: (row) => row.startedAt },
};

/** One row for each entry, oldest first. */
export function listSheet<Contents extends ExportContents>(
  contents: Contents,
  rows: readonly ExportRows[Contents][],
  style: SheetStyle,
): Sheet {
  const { columns: columnsIn, when, reading } = LAYOUTS[contents];
  const columns = columnsIn(style);
  columns.push([style.headings.vehicle, (row) => style.vehicleNames.get(row.vehicleId) ?? null]);
  return {
    name: style.headings[contents],
    headings: columns.map(([heading]) => heading),
    rows: rows
      .map((row) => ({ row, time: Date.parse(when(row)), km: reading?.(row) ?? 0 }))
      .sort((a, b) => a.time - b.time || a.km - b.km)
      .map(({ row }) => columns.map(([, cell]) => cell(row))),
  };
}
