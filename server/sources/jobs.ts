import { type Job, job, PRIORITY } from '../jobs/job';
import { syncCalendar } from './calendar/sync-calendar';
import * as kinds from './job-kinds';
import { linkJob } from './links/link-job';
import { catchUp, queueCatchUps } from './sync/catch-up';
import { importHistorySlice, listHistory } from './sync/history';
import { confirmDeletion, fetchRide, renameRide, replaceRide } from './sync/ride-changes';

export const sourceJobs: Job[] = [
  linkJob(kinds.FETCH_RIDE, fetchRide),
  linkJob(kinds.RENAME_RIDE, renameRide),
  linkJob(kinds.REPLACE_RIDE, replaceRide),
  linkJob(kinds.CONFIRM_DELETION, confirmDeletion),
  linkJob(kinds.CHECK_ACCESS, ({ source, api }) => source.checkAccess(api)),
  linkJob(kinds.SYNC_CALENDAR, syncCalendar),
  linkJob(kinds.LIST_HISTORY, listHistory),
  linkJob(kinds.IMPORT_HISTORY, importHistorySlice),
  linkJob(kinds.CATCH_UP, catchUp),
  job({ name: 'queue-source-catch-ups', cron: '*/5 * * * *', priority: PRIORITY.bulk }, queueCatchUps),
];
