import { expect, it } from 'vitest';
import { httpBackend } from '../../../app/src/backend/httpBackend';
import { nodeCrypto as crypto } from '../../support/nodeCrypto';

const release = httpBackend({ crypto, defaultAddress: 'http://diary.example', allowHttp: false });

it.each([
  [' Diary.Example ', 'https://diary.example'],
  ['https://diary.example:8443/family/', 'https://diary.example:8443/family'],
  ['http://diary.example', null],
  ['ftp://diary.example', null],
  ['sam@diary.example', null],
  ['https://diary.example/?page=1', null],
  ['not an address', null],
  ['', null],
])('a release build reads the address %j as %j', (typed, address) => {
  expect(release.acceptAddress(typed)).toBe(address);
});

it('a release build has no default server unless it is https', () => {
  expect(release.defaultAddress).toBeNull();
});
