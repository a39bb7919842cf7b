import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import type { Camera, Footage, Permission } from '../../core/ports/Camera';

const PERMISSIONS = { granted: 'granted', denied: 'denied', undetermined: 'unasked' } as const;
const permission = ({ status }: PermissionResponse): Permission => PERMISSIONS[status];

export const footageAt = (cacheUri: string): Footage => ({
  cacheUri,
  container: cacheUri.endsWith('.mov') ? 'mov' : 'mp4',
});

export const camera: Camera = {
  permissions: async () => ({
    camera: permission(await ExpoCamera.getCameraPermissionsAsync()),
    microphone: permission(await ExpoCamera.getMicrophonePermissionsAsync()),
  }),
  requestPermissions: async () => ({
    camera: permission(await ExpoCamera.requestCameraPermissionsAsync()),
    microphone: permission(await ExpoCamera.requestMicrophonePermissionsAsync()),
  }),
  async leftovers() {
    const takes = new Directory(Paths.cache, 'Camera');
    return (takes.exists ? takes.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ ...footageAt(file.uri), modifiedAt: file.lastModified ?? Date.now() }));
  },
  deleteCachedFile: async ({ cacheUri }) => new File(cacheUri).delete(),
};
