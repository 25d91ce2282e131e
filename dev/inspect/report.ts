import {
  finishSteps,
  missingField,
  planImport,
  readImportFile,
  rowFaultMessage,
  summariseImport,
  type ImportAnswers,
  type ImportLayout,
  type ImportPlan,
  type Money,
} from '@odomark/core';

/** The app offers the user's own units and currency in place of these. */
const DEFAULT_ANSWERS: ImportAnswers = {
  distanceUnit: 'km',
  quantityUnit: 'L',
  gallon: 'usGal',
  currency: 'EUR',
  tanks: 'full',
};

const EMPTY_VEHICLE = {
  vehicleId: '00000000-0000-4000-8000-000000000000',
  existing: { expenses: [], maintenance: [], documents: [] },
};

function openQuestion({ unanswered: [question], vehicles }: ImportPlan): string | undefined {
  if (!question) return undefined;
  const cell = `“${question.example}” on line ${question.line}`;
  switch (question.name) {
    case 'vehicle':
      return `The file holds several vehicles (${vehicles.join(', ')}): choose one with --vehicle.`;
    case 'dateOrder':
      return `The date ${cell} could have the day or the month first: add --dateOrder dayFirst or monthFirst.`;
    case 'decimalMark':
      return `The number ${cell} could hold thousands or decimals: add --decimalMark . or --decimalMark , to say which.`;
    default:
      return `The price ${cell} could be a total or a unit price: add --price total or perUnit.`;
  }
}

/** One currency gives its total alone. Several are never added together. */
function costOf(totals: Money[]): string | Record<string, string> {
  if (totals.length < 2) return totals[0]?.amount ?? '0';
  return Object.fromEntries(totals.map(({ currency, amount }) => [currency, amount]));
}

function tableReport(layout: ImportLayout, answers: ImportAnswers, today: string): object {
  const missing = layout.source === 'spreadsheet' && missingField(layout.tables[0]?.columns ?? {});
  if (missing) throw new Error(`No column is headed as the ${missing}: rename one, or map it in the app.`);

  const plan = finishSteps(
    planImport(layout, { ...DEFAULT_ANSWERS, ...answers }, { ...EMPTY_VEHICLE, today }),
  );
  const open = openQuestion(plan);
  if (open) throw new Error(open);
  const skipped = plan.leftOut.map((row) => ({ line: row.line, reason: rowFaultMessage(row, 'en') }));
  if (plan.entries.length === 0) {
    const [first] = skipped;
    throw new Error(
      `No row can be imported${first ? `, beginning with line ${first.line}: ${first.reason}` : '.'}`,
    );
  }

  const { fills, fuelCost, otherCost, consumption } = summariseImport(plan.entries);
  return {
    fills,
    fuelCost: costOf(fuelCost),
    otherCost: costOf(otherCost),
    per100Km: Object.fromEntries(
      consumption.map(({ unit, per100Km }) => [unit, Number(per100Km.toFixed(3))]),
    ),
    skipped,
    records: plan.entries.map(({ kind, fields, withExpense }) => ({
      kind,
      ...fields,
      vehicleId: undefined,
      withExpense,
    })),
  };
}

/** What the app's import reads from a file's text, for a vehicle with no records. */
export function inspectReport(text: string, answers: ImportAnswers, today: string): object {
  const file = finishSteps(readImportFile(text));
  if (file.format === 'csv') return tableReport(file.layout, answers, today);
  return {
    routes: file.read.tracks.map(
      ({ figures: { distanceM, movingDurationS, elevationGainM, elevationLossM } }) => ({
        distanceM,
        movingDurationS,
        elevationGainM,
        elevationLossM,
      }),
    ),
  };
}
