import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { Clipboard, DeviceInfo, Display, Links } from '../core/ports/System';

export const links: Links = {
  open: async (url) => void (await Linking.openURL(url)),
  openSettings: () => Linking.openSettings(),
};

export const clipboard: Clipboard = {
  copy: async (text) => void (await setStringAsync(text)),
};

export function phoneDisplay(): Display {
  let holds = 0;
  return {
    // Android rejects both calls when the app has no window, and so no screen to keep on.
    keepAwake() {
      const tag = `hold-${holds++}`;
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}

export const getTimeZone = (): string | null => getCalendars()[0].timeZone;

export function readDeviceInfo(): DeviceInfo {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    model: modelName ?? 'Phone',
    locale: languageTag,
    region: regionCode,
    uses24HourClock: uses24hourClock,
  };
}
