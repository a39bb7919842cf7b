import { hkdfSync } from 'node:crypto';
import { argon2id } from 'hash-wasm';
import { describe, expect, it } from 'vitest';
import { requireGoodPassword } from '../../../app/src/core/account/passwordRules';
import { readRecoveryCode, writeRecoveryCode } from '../../../app/src/core/account/recoveryCode';
import {
  isWrappingOf,
  makeSlot,
  passwordSecret,
  slotKeys,
  unwrapRoot,
} from '../../../app/src/core/account/slots';
import { nodeCrypto as crypto } from '../../support/nodeCrypto';

const root = crypto.randomBytes(32);
const key = Uint8Array.from({ length: 16 }, (_, index) => index);
const recovery = { kind: 'recovery', key } as const;

describe('a slot', () => {
  it('has the documented proof, by other libraries', async () => {
    const derive = (secret: string | Uint8Array, label: string) =>
      Buffer.from(hkdfSync('sha256', secret, '', `video-diary/v1/${label}`, 32));
    const secret = await argon2id({
      password: 'café at half past nine',
      salt: derive('sam@example.com', 'password-salt'),
      memorySize: 64 * 1024,
      iterations: 5,
      parallelism: 1,
      hashLength: 32,
      outputType: 'binary',
    });
    const asAnotherKeyboardTypesIt = passwordSecret(
      ' Sam@Example.com',
      'cafe\u0301 at half past nine',
    );
    const { proof } = await slotKeys(crypto, asAnotherKeyboardTypesIt);
    expect(proof).toBe(derive(secret, 'slot/password/proof').toString('base64url'));
  });

  it('opens with its wrapping key, and not with the proof that the server sees', async () => {
    const { proof, wrappedRoot } = await makeSlot(crypto, root, recovery);
    const { wrappingKey } = await slotKeys(crypto, recovery);
    expect(unwrapRoot(crypto, wrappingKey, wrappedRoot)).toEqual(root);
    expect(unwrapRoot(crypto, Buffer.from(proof, 'base64url'), wrappedRoot)).toBeNull();
  });

  it('is refused when it is damaged or belongs to another root', async () => {
    const { wrappedRoot } = await makeSlot(crypto, root, recovery);
    const { wrappingKey } = await slotKeys(crypto, recovery);
    expect(isWrappingOf(root, wrappedRoot)).toBe(true);
    expect(isWrappingOf(crypto.randomBytes(32), wrappedRoot)).toBe(false);
    for (const damaged of ['', '!?', wrappedRoot.slice(0, 44), wrappedRoot.slice(4)]) {
      expect(unwrapRoot(crypto, wrappingKey, damaged)).toBeNull();
      expect(isWrappingOf(root, damaged)).toBe(false);
    }
  });
});

describe('a recovery code', () => {
  const code = writeRecoveryCode(key);

  it('reads back as a person would copy it from paper', () => {
    expect(code).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
    const copied = code.toLowerCase().replaceAll('0', 'O').replaceAll('1', 'l');
    expect(readRecoveryCode(` ${copied.replaceAll('-', ' – ')}\n`)).toEqual(recovery);
  });

  it('is refused with any one character wrong or missing', () => {
    for (const { index } of code.matchAll(/\w/g)) {
      for (const slip of ['', 'U', code[index] === 'A' ? 'B' : 'A']) {
        const typed = code.slice(0, index) + slip + code.slice(index + 1);
        expect(() => readRecoveryCode(typed)).toThrow('bad-recovery-code');
      }
    }
  });
});

describe('a new password', () => {
  const judge = (password: string) => requireGoodPassword('sam.rivers@example.com', password);

  it.each(['', 'x7#kq2!pz', '🌙🌿🍵🐚🪁'])('%j is too short', (password) =>
    expect(judge(password)).rejects.toThrow('short-password'),
  );

  it.each(['password123', 'P@ssw0rd123!', 'qwertyuiop', 'aaaaaaaaaaaa', 'sam.rivers@example.com'])(
    '%j is too common',
    (password) => expect(judge(password)).rejects.toThrow('common-password'),
  );

  it.each(['kettle window heron', '我的密码是一个很长的句子'])('%j will do', (password) =>
    expect(judge(password)).resolves.toBeUndefined(),
  );
});
