import { equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ascii, base64nopad } from '@scure/base';
import type { Crypto } from '../ports/Crypto';
import { identityKey } from './ageIdentity';
import { deriveKey } from './derive';
import { unreadable } from './unreadable';

const VERSION_LINE = 'age-encryption.org/v1\n';
const OUR_STANZA = 'video-diary/v1';
const OUR_FIELDS = new RegExp(`\n-> ${OUR_STANZA} (.+)\n(.+)\n`);
const NONCE_BYTES = 16;
/** From the space before the MAC to the end of its line. */
const MAC_BYTES = 45;
/** Every field has a fixed width. This counts the payload's nonce too. */
export const HEADER_BYTES = 269;

const BASE_POINT = Uint8Array.from({ length: 32 }, (_, index) => (index === 0 ? 9 : 0));
/** Safe because each wrapping key is used once. */
const ZERO_NONCE = new Uint8Array(12);

export interface AgeHeader {
  /** All that comes before the first chunk. */
  bytes: Uint8Array;
  payloadKey: Uint8Array;
}

/**
 * One account's headers, in the format of https://age-encryption.org/v1. Each wraps its file key
 * twice: in a standard stanza for the `age` tool, and in one that binds the file to its owner and
 * its path. The app reads only the second, which nobody without the root key can write.
 */
export class AgeHeaders {
  private recipient?: Uint8Array;

  constructor(
    private readonly root: Uint8Array,
    private readonly crypto: Crypto,
  ) {}

  create(path: string): AgeHeader {
    const fileKey = this.crypto.randomBytes(16);
    const stanzas = this.standardStanza(fileKey) + this.ourStanza(fileKey, path);
    const text = utf8ToBytes(`${VERSION_LINE}${stanzas}---`);
    return complete(text, fileKey, this.crypto.randomBytes(NONCE_BYTES));
  }

  open(path: string, bytes: Uint8Array): AgeHeader {
    if (!equalBytes(bytes.subarray(0, VERSION_LINE.length), utf8ToBytes(VERSION_LINE))) {
      throw unreadable('foreign');
    }
    const text = bytes.subarray(0, HEADER_BYTES - NONCE_BYTES - MAC_BYTES);
    const [salt, wrapped] = ourFields(text);
    if (!salt || !wrapped) throw unreadable('damaged');
    const fileKey = this.crypto.open(this.pathKey(path, salt), ZERO_NONCE, wrapped);
    if (!fileKey) throw unreadable('misplaced');
    const header = complete(text, fileKey, bytes.subarray(-NONCE_BYTES));
    if (!equalBytes(header.bytes, bytes)) throw unreadable('damaged');
    return header;
  }

  private standardStanza(fileKey: Uint8Array): string {
    const { crypto } = this;
    this.recipient ??= crypto.x25519(identityKey(this.root), BASE_POINT);
    const ephemeral = crypto.randomBytes(32);
    const share = crypto.x25519(ephemeral, BASE_POINT);
    const secret = crypto.x25519(ephemeral, this.recipient);
    const key = ageKey(secret, 'age-encryption.org/v1/X25519', concatBytes(share, this.recipient));
    return stanza('X25519', share, crypto.seal(key, ZERO_NONCE, fileKey));
  }

  private ourStanza(fileKey: Uint8Array, path: string): string {
    const salt = this.crypto.randomBytes(16);
    const wrapped = this.crypto.seal(this.pathKey(path, salt), ZERO_NONCE, fileKey);
    return stanza(OUR_STANZA, salt, wrapped);
  }

  private pathKey(path: string, salt: Uint8Array): Uint8Array {
    return deriveKey(this.root, `file/${path}`, salt);
  }
}

const ageKey = (secret: Uint8Array, label: string, salt?: Uint8Array) =>
  hkdf(sha256, secret, salt, utf8ToBytes(label), 32);

const stanza = (type: string, argument: Uint8Array, body: Uint8Array) =>
  `-> ${type} ${base64nopad.encode(argument)}\n${base64nopad.encode(body)}\n`;

/** Adds the MAC and the nonce to a header's text. */
function complete(text: Uint8Array, fileKey: Uint8Array, nonce: Uint8Array): AgeHeader {
  const mac = base64nopad.encode(hmac(sha256, ageKey(fileKey, 'header'), text));
  return {
    bytes: concatBytes(text, utf8ToBytes(` ${mac}\n`), nonce),
    payloadKey: ageKey(fileKey, 'payload', nonce),
  };
}

/** The salt and the wrapped key, or nothing if they cannot be read. */
function ourFields(text: Uint8Array): Uint8Array[] {
  try {
    const fields = OUR_FIELDS.exec(ascii.encode(text))?.slice(1) ?? [];
    return fields.map((field) => base64nopad.decode(field));
  } catch {
    return [];
  }
}
