import { deleteExpiredRows, deleteOrphanFiles } from './cleanupService.js';
import { purgeDeletedAccounts } from './deletionService.js';
import { findExportStorageKeys } from './exportQueries.js';
import {
  BUILD_EXPORT_JOB,
  buildExport,
  deleteExpiredExports,
  requeueStalledExports,
} from './exportService.js';

const LONG_JOB_OPTIONS = { expireInSeconds: 3600 };

const JOBS = [
  { name: BUILD_EXPORT_JOB, handleJob: buildExport, options: { expireInSeconds: 120 } },
  { name: 'requeue-stalled-exports', handleJob: requeueStalledExports, cron: '10 * * * *' },
  { name: 'delete-expired-exports', handleJob: deleteExpiredExports, cron: '20 * * * *' },
  {
    name: 'purge-deleted-accounts',
    handleJob: purgeDeletedAccounts,
    cron: '30 * * * *',
    options: LONG_JOB_OPTIONS,
  },
  {
    name: 'delete-expired-rows',
    handleJob: deleteExpiredRows,
    cron: '40 * * * *',
    options: LONG_JOB_OPTIONS,
  },
  {
    name: 'delete-orphan-files',
    handleJob: deleteOrphanFiles,
    cron: '50 3 * * *',
    options: LONG_JOB_OPTIONS,
  },
];

export const settingsFeature = {
  jobs: JOBS,
  storedFiles: { directory: 'exports', findStorageKeys: findExportStorageKeys },
};
