import { createHmac } from 'node:crypto';

/** 32 bytes that only the holder of `secret` can work out. The first part names the purpose. */
export const keyedHash = (secret: string, ...parts: (string | number)[]): Buffer =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
