export interface LocalNotification {
  at: number;
  text: string;
}

export interface Notifications {
  /** Reads the permission without asking. */
  permitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces everything that is scheduled. iOS keeps at most 64. */
  schedule(notifications: LocalNotification[]): Promise<void>;
}
