import { GB, LIMITS } from '@/contract/limits';
import type { Refusal } from '@/domain/ride/refusal';

export const IMPORT_REFUSALS = {
  tooLarge: { refusal: `An archive, or one upload of files, can be at most ${LIMITS.archiveBytes / GB} GB.` },
  unpacksTooLarge: { refusal: `An archive can unpack to at most ${LIMITS.archiveUnpackedBytes / GB} GB.` },
  tooManyEntries: {
    refusal: `An archive can hold at most ${LIMITS.archiveEntries.toLocaleString('en')} files.`,
  },
  tooManyActivities: {
    refusal: `One upload can hold at most ${LIMITS.uploadActivities.toLocaleString('en')} activities. Add them in parts.`,
  },
  tooDeep: { refusal: `Archives can be nested at most ${LIMITS.archiveNesting} levels deep.` },
  growsTooLarge: {
    refusal: `An archive inside another can unpack to at most ${LIMITS.uploadGrowth} times the upload's size. Add it on its own.`,
  },
  tooMuchWaiting: {
    refusal: `At most ${LIMITS.waitingUploads} uploads, or ${LIMITS.waitingBytes / GB} GB, can wait to be read. Add this once the others are done.`,
  },
  accountFull: {
    refusal: `An account can hold at most ${LIMITS.storedRecordings.toLocaleString('en')} recordings, or ${LIMITS.storedBytes / GB} GB of samples. Delete some rides first.`,
  },
  damagedArchive: { refusal: 'This archive is damaged or incomplete. Try downloading it again.' },
  noRideFiles: { refusal: 'This archive holds no FIT, TCX or GPX activities.' },
  unreadable: { refusal: "This file is locked with a password, or packed in a way we can't open." },
  fault: { refusal: "Something went wrong on our side, so this file wasn't imported. Try adding it again." },
} satisfies Record<string, Refusal>;
