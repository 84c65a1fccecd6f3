import { type JobKind, PRIORITY } from '../jobs/job';

export type ImportRef = { riderId: string; importId: string };

export const IMPORT_RIDES: JobKind<ImportRef> = {
  name: 'import-rides',
  priority: PRIORITY.bulk,
  key: ({ importId }) => importId,
};
