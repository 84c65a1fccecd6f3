import { getFitGarminProductDisplayName, type ParsedFit } from 'fit-file-parser';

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
export function fitDeviceName(fit: ParsedFit): string | null {
  const { manufacturer, product, product_name } = fit.file_ids?.[0] ?? {};
  const creator = fit.device_infos?.find(({ device_index }) => String(device_index) === 'creator');
  const model =
    (manufacturer === 'garmin' && getFitGarminProductDisplayName(product)) ||
    [product_name, creator?.product_name].find((name) => typeof name === 'string' && MODEL_NAME.test(name));
  if (typeof manufacturer !== 'string' || manufacturer === 'development') return model ?? null;

  const brand = BRANDS[manufacturer] ?? titleCase(manufacturer);
  if (!model) return brand;
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}
