import { getFitGarminProductDisplayName, getFitManufacturerName } from 'fit-file-parser/profile';

import type { FitContents } from './fit-contents';

const FILE_ID = { manufacturer: 1, product: 2, productName: 8 };
const CREATOR_NAME_FIELD = 27;

/** Makers whose name in the FIT profile isn't the one that riders know. */
const BRANDS: Record<string, string> = {
  coros: 'COROS',
  igpsport: 'iGPSPORT',
  peaksware: 'TrainingPeaks',
  polar_electro: 'Polar',
  sigmasport: 'Sigma',
  srm: 'SRM',
  stages_cycling: 'Stages',
  trainer_road: 'TrainerRoad',
  wahoo_fitness: 'Wahoo',
};
// Some devices leave whatever was in memory in a text field.
const MODEL_NAME = /^[a-z][\w .+-]+$/i;

function titleCase(profileName: string): string {
  return profileName.replaceAll('_', ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** Such as "Garmin Edge 530" or "Zwift". */
export function fitDeviceName({ fileId, creator }: FitContents): string | null {
  const manufacturer = getFitManufacturerName(fileId?.number(FILE_ID.manufacturer));
  const names = [fileId?.text(FILE_ID.productName), creator?.text(CREATOR_NAME_FIELD)];
  const model =
    (manufacturer === 'garmin' && getFitGarminProductDisplayName(fileId?.number(FILE_ID.product))) ||
    names.find((name) => name && MODEL_NAME.test(name));
  if (!manufacturer || manufacturer === 'development') return model ?? null;

  const brand = BRANDS[manufacturer] ?? titleCase(manufacturer);
  if (!model) return brand;
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}
