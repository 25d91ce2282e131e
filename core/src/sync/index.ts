export { applyWrite } from './applyWrite';
export type { EntryChange, EntryWrite, RowLookup } from './entryWrite';
export { changedFields } from './fieldGroups';
export { firstStamps, mergeFields, stampOf, type Stamp, type Stamps } from './merge';
export * from './paths';
export * from './rows';
