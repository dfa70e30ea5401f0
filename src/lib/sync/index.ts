export { wipeDevice } from './wipe';
export {
  useLastAssessed,
  useRecord,
  useRecordPrefetch,
  useRecords,
  useRecordWriter,
  useSyncStatus,
} from './hooks';
export { useDropKept, useKeptQuery } from './kept-query';
export type { Local } from './reading';
