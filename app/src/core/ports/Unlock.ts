/** `unavailable` means that the phone has no passcode. */
export type UnlockResult = 'passed' | 'refused' | 'unavailable';

/** The phone's own biometrics or passcode. */
export interface Unlock {
  available(): Promise<boolean>;
  prompt(reason: string): Promise<UnlockResult>;
}
