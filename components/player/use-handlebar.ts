import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getOrientationLockAsync, lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect, useEffectEvent } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

const TAG = 'player';

/** The screen stays awake and may turn sideways, and Android's Back asks before it ends anything. */
export function useHandlebar(onBack: () => void): void {
  const askToLeave = useEffectEvent(onBack);

  useEffect(() => {
    // A browser may refuse, and gives the lock up whenever the page is hidden.
    const keepAwake = (): unknown =>
      AppState.currentState === 'background' || activateKeepAwakeAsync(TAG).catch(noop);
    const returns = AppState.addEventListener('change', keepAwake);
    keepAwake();
    return () => {
      returns.remove();
      deactivateKeepAwake(TAG).catch(noop);
    };
  }, []);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      askToLeave();
      return true;
    });
    const appsLock = getOrientationLockAsync();
    appsLock.then(() => lockAsync(OrientationLock.DEFAULT)).catch(noop);
    return () => {
      presses.remove();
      appsLock.then(lockAsync).catch(noop);
    };
  }, []);
}
