export { applyWrite } from './applyWrite';
export * from './decideWrite';
export type { EntryWrite, RowLookup } from './entryWrite';
export { changedFields } from './fieldGroups';
export { firstStamps, mergeFields, stampFields, stampOf, type Stamp, type Stamps } from './merge';
export * from './paths';
export * from './rows';
export { requireStanding, type Holdings } from './writeAccess';
