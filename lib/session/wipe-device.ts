import AsyncStorage from '@react-native-async-storage/async-storage';

import { forgetActions } from '@/lib/offline/action-queue';

import { endSession } from './session';

/** For a rider who leaves on purpose: nothing of theirs stays, not even unsent work. */
export async function wipeDevice(riderId: string): Promise<void> {
  forgetActions(riderId);
  await endSession();
  await AsyncStorage.clear();
}
