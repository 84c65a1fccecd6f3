import AsyncStorage from '@react-native-async-storage/async-storage';

import { passTime } from './render-app';

/** Every key and value in plain storage, once pending saves have landed. */
export async function storedOnDevice() {
  await passTime(2000);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}
