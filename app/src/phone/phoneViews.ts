import type { Views } from '../screens/views';
import { CameraView } from './video/CameraView';
import { PlayerView } from './video/PlayerView';

export const phoneViews: Views = { Camera: CameraView, Player: PlayerView };
