import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const STRONGEST_BLUR = 1;

function useSwitcherBlur() {
  useEffect(() => void enableAppSwitcherProtectionAsync(STRONGEST_BLUR), []);
}

/**
 * Hides the app in the switcher even when JavaScript is too busy to draw its own cover. It is a hook
 * because Android's flag belongs to the window, which can be replaced while the app runs.
 */
export const useSwitcherProtection: () => void =
  Platform.OS === 'android' ? usePreventScreenCapture : useSwitcherBlur;
