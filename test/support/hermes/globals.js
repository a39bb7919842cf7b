// What the app finds on a phone and this older, bare VM lacks. The first two are the very code that
// React Native and Expo install. The rest are built into the phone's Hermes.
import { AbortController } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text) {
    const binary = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
    return bytes;
  }
}

/** MobX only logs what a reaction throws. Printing it fails the run. */
const console = {
  assert() {},
  error: (...causes) => print(causes.map((cause) => cause?.stack ?? cause).join('\n')),
};

Object.assign(globalThis, { AbortController, TextDecoder, TextEncoder, console });

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
