export type { ImportEntry } from './entries';
export * from './file';
export { fileFaultMessage, rowFaultMessage } from './messages/faults';
export * from './plan';
export { IMPORT_CHOICES, type ImportAnswers, type ImportQuestion } from './questions';
export {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
  type Layout as ImportLayout,
  type Table as ImportTable,
} from './sources/source';
export * from './summary';
export { withoutKnownTracks, withoutShortTracks, type ImportTrack, type TrackPlan } from './tracks';
