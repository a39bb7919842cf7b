import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the on-screen keyboard is visible. Screens hide their illustration while it is. */
export const useIsKeyboardVisible = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
