/** iOS records QuickTime and Android MP4. */
export type Container = 'mp4' | 'mov';

/** A video that is still in the cache folder, which the system may purge. */
export interface Footage {
  cacheUri: string;
  container: Container;
}

/** What a mounted camera view can do. */
export interface Recorder {
  /**
   * Settles when the take ends, for any reason. It can reject, give null or never settle, and still
   * leave a file among `Camera.leftovers`. A second call during a take never settles.
   */
  record(maxSec: number): Promise<Footage | null>;
  stop(): void;
}

export type Permission = 'granted' | 'denied' | 'unasked';

export interface CameraPermissions {
  camera: Permission;
  microphone: Permission;
}

export interface Camera {
  /** Reads both without asking. */
  permissions(): Promise<CameraPermissions>;
  requestPermissions(): Promise<CameraPermissions>;
  /** Takes that never reached the app, because it was killed or the camera failed. */
  leftovers(): Promise<(Footage & { modifiedAt: number })[]>;
  deleteCachedFile(file: Footage): Promise<void>;
}
