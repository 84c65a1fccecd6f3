import { exportApp } from '@/scripts/expo-export';
import { exitWithFault } from '@/server/lifecycle';
import { createScratchDatabase } from '@/test/server/scratch-database';

export default async function exportDevApp() {
  // Without PostgreSQL, say so once and before the export.
  await createScratchDatabase().then(({ drop }) => drop(), exitWithFault);
  exportApp({ root: 'dev', flags: ['--platform', 'web'] });
}
