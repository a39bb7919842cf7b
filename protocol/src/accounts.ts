import { z } from 'zod';

export const accountRoutes = {
  /** POST `signUpRequest`, answered with a `grant`. */
  signUp: '/v1/auth/sign-up',
  /** POST `signInRequest`, answered with a `grant`. */
  signIn: '/v1/auth/sign-in',
  /** POST `refreshRequest`, answered with `tokens`. */
  refresh: '/v1/auth/refresh',
  /** POST `refreshRequest`. Takes an expired token too, and destroys that phone's slot. */
  signOut: '/v1/auth/sign-out',
  /** GET `accountStatus`. */
  account: '/v1/account',
  /** PUT `setSlotRequest`. */
  slots: '/v1/account/slots',
  /** DELETE `/<id>` signs that phone out. */
  devices: '/v1/account/devices',
  /** POST `deleteAccountRequest`. A repeat is told `account-deleted`. */
  deletion: '/v1/account/deletion',
  /** DELETE cancels an erasure that the operator scheduled. */
  erasure: '/v1/account/erasure',
} as const;

/** The password's salt comes from this spelling, so it can never change. */
export const normaliseEmail = (typed: string): string =>
  typed.normalize('NFKC').trim().toLowerCase();

export const email = z
  .string()
  .overwrite(normaliseEmail)
  .max(254)
  .regex(/^[^\s\p{C}@",;:<>()[\]\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u);

/** 32 bytes that show knowledge of a slot's secret and unwrap nothing. */
const proof = z.base64url().length(43);
/** Sealed on the phone, opaque to the server. */
const sealed = z.base64url().min(1).max(256);
const deviceName = z
  .string()
  .min(1)
  .max(80)
  .regex(/^\P{Cc}*$/u);

/** Names one of the account's slots, and proves its secret. */
export const credential = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('password'), proof }),
  z.object({ kind: z.literal('recovery'), proof }),
  z.object({ kind: z.literal('device'), proof, deviceId: z.uuid() }),
]);
export type Credential = z.infer<typeof credential>;

const slot = z.object({ proof, wrappedRoot: sealed });
/** `sealedCode` is the recovery code under the root key, so that any signed-in phone can show it. */
const recoverySlot = slot.extend({ sealedCode: sealed });

export const signUpRequest = z.object({
  email,
  deviceName,
  password: slot,
  recovery: recoverySlot,
  /** The mailed code or the invitation, once the server has asked for one. */
  code: z.string().max(200).optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequest>;

/** Recovery is a sign-in with another slot, followed by setting the password slot. */
export const signInRequest = z.object({ email, deviceName, credential });
export type SignInRequest = z.infer<typeof signInRequest>;

export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(500) });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const grant = tokens.extend({
  userId: z.uuid(),
  /** Each sign-in is a new device. */
  deviceId: z.uuid(),
  /** From the slot that was proved. */
  wrappedRoot: sealed,
  sealedCode: sealed,
});
export type Grant = z.infer<typeof grant>;

/** A token alone changes no slot: `credential` must prove one that exists. */
export const setSlotRequest = z.object({
  credential,
  slot: z.discriminatedUnion('kind', [
    slot.extend({ kind: z.literal('password') }),
    recoverySlot.extend({ kind: z.literal('recovery') }),
    // The calling phone's own.
    slot.extend({ kind: z.literal('device') }),
  ]),
});
export type SetSlotRequest = z.infer<typeof setSlotRequest>;

export const deleteAccountRequest = z.object({ passwordProof: proof });

export const accountStatus = z.object({
  createdAt: z.iso.datetime(),
  usedBytes: z.int(),
  quotaBytes: z.int(),
  /** The password slot as it is now, so that a phone follows a change made on another. */
  wrappedRoot: sealed,
  sealedCode: sealed,
  /** When the operator's erasure runs, unless a phone cancels it. */
  erasureAt: z.iso.datetime().nullable(),
  devices: z.array(z.object({ id: z.uuid(), name: z.string(), lastSeenAt: z.iso.datetime() })),
});
export type AccountStatus = z.infer<typeof accountStatus>;
