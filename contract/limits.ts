export const KB = 1024;
export const MB = 1024 * KB;
export const GB = 1024 * MB;

export const LIMITS = {
  jsonBodyBytes: 256 * KB,
  /** Fields and list items, at any depth. */
  jsonValues: 500,
  /** Behind the same rider's other requests. Shorter than the app's timeout, so that the app hears the refusal. */
  turnWaitSec: 10,
  webhookBodyBytes: 10 * MB,
  rideFileBytes: 100 * MB,
  /** A download from a source is held whole in memory. */
  sourceReplyBytes: 32 * MB,
  archiveBytes: 2 * GB,
  archiveUnpackedBytes: 20 * GB,
  archiveEntries: 200_000,
  archiveNesting: 2,
  /** Lines in one upload's result. Photos and monitoring files in an archive get none. */
  uploadActivities: 20_000,
  /** Times its own size that an upload may take up once the archives inside it are unpacked. */
  uploadGrowth: 50,
  /** These four are for one rider. Ten years of daily rides from three sources are 11,000 recordings. */
  waitingUploads: 500,
  waitingBytes: 5 * GB,
  storedRecordings: 50_000,
  storedBytes: GB,
  nameChars: 120,
  reasonChars: 500,
  passwordChars: { min: 8, max: 200 },
} as const;
