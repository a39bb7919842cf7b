import type { Session } from '../../core/Session';

/** Until the diary is read and restored, the recovery code may have been offered on another phone. */
export const isFirstOffer = ({ diary, backup }: Session): boolean =>
  diary.loaded && backup.restored && diary.preferences.recoveryCode === 'unoffered';
