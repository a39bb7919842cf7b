import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Lets a picture give its room to the fields, their errors and their button. */
export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
