import { groupInto } from '../collections';
import { vehicleNameKey } from '../export/selection';
import { RECORD_KINDS } from '../model';
import { mapInSteps, stage, type Steps } from '../steps';
import { candidateOf, type ExistingRecords } from './candidates';
import { draftsOf, type Draft } from './drafts';
import { countServiceCostsOnce, leaveOutExisting, leaveOutRepeatedFills } from './duplicates';
import type { ImportEntry } from './entries';
import { markGaps } from './gaps';
import { habitsOf } from './habits';
import type { RowFault } from './messages/faults';
import { Interview, type ImportAnswers, type ImportQuestion } from './questions';
import { RowReader } from './rowReader';
import type { Layout } from './sources/source';

interface ImportTarget {
  vehicleId: string;
  existing: ExistingRecords;
  today: string;
}

export interface LeftOutRow extends RowFault {
  line: number;
}

export interface ImportPlan {
  /** All that the file leaves open, answered or not. */
  questions: ImportQuestion[];
  /** While any question is unanswered, the plan holds no entries. */
  unanswered: ImportQuestion[];
  /** The vehicles that the file names. */
  vehicles: string[];
  entries: ImportEntry[];
  leftOut: LeftOutRow[];
  /** Existing fills that follow one that is left out, and so need `missedFill`. */
  afterGapIds: string[];
}

/** Where a file names several vehicles, keeps the rows of the chosen one. Gives their names. */
function chooseVehicle(drafts: Draft[], interview: Interview): string[] {
  const spellings = groupInto(
    drafts.filter((draft) => !draft.fault && draft.date),
    (draft) => draft.vehicle ?? '',
  );
  const vehicles = [...groupInto(spellings.keys(), vehicleNameKey).values()];
  const names = vehicles.map(([name = '']) => name);
  if (names.filter(Boolean).length < 2) return names;

  const chosen = vehicleNameKey(interview.ask('vehicle', drafts[0]?.line ?? 1));
  for (const [name, own] of spellings) {
    if (vehicleNameKey(name) !== chosen) for (const draft of own) draft.fault = { reason: 'otherVehicle' };
  }
  return names;
}

/** What importing a table would add to a vehicle. It changes nothing. */
export function* planImport(layout: Layout, answers: ImportAnswers, target: ImportTarget): Steps<ImportPlan> {
  const { vehicleId, existing, today } = target;
  const options = { vehicleId, isExact: layout.source === 'odomark' };
  const interview = new Interview(answers);

  const drafts = yield* stage(0, 0.2, draftsOf(layout));
  const habits = yield* stage(0.2, 0.35, habitsOf(drafts, layout));
  const vehicles = chooseVehicle(drafts, interview);
  const candidates = yield* stage(
    0.35,
    0.95,
    mapInSteps(
      drafts.filter((draft) => !draft.fault),
      (draft) => candidateOf(new RowReader(draft, habits, interview), options, today),
    ),
  );

  const questions = interview.questions();
  const unanswered = questions.filter(({ name }) => answers[name] === undefined);
  const asked = { questions, unanswered, vehicles };
  if (unanswered.length > 0) return { ...asked, entries: [], leftOut: [], afterGapIds: [] };

  if (!options.isExact) leaveOutRepeatedFills(candidates);
  yield 0.96;
  for (const kind of RECORD_KINDS) leaveOutExisting(kind, candidates, existing);
  countServiceCostsOnce(candidates, existing);
  yield 0.98;
  const afterGapIds = markGaps(candidates, existing, today);

  for (const { draft, fault } of candidates) draft.fault = fault;
  const entries = candidates.filter(({ fault }) => !fault).map(({ entry }) => entry);
  return {
    ...asked,
    entries,
    leftOut: drafts.flatMap(({ line, fault }) => (fault ? [{ line, ...fault }] : [])),
    afterGapIds: entries.length > 0 ? afterGapIds : [],
  };
}
