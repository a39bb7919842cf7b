import { makeObservable, observableRef, runInAction } from 'mobx';
import type { CameraPermissions } from '../ports/Camera';
import type { Ports } from '../ports/Ports';

export const MIN_FREE_BYTES = 200e6;

export type Obstacle = 'camera' | 'microphone' | 'camera and microphone' | 'space' | 'broken';

function refused({ camera, microphone }: CameraPermissions): Obstacle | null {
  if (camera === 'granted') return microphone === 'granted' ? null : 'microphone';
  return microphone === 'granted' ? 'camera' : 'camera and microphone';
}

/** Whether the phone can record just now. */
export class Readiness {
  state: 'unknown' | 'ready' | Obstacle = 'unknown';
  private latestCheck: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: Pick<Ports, 'camera' | 'files'>) {
    makeObservable(this, { state: observableRef });
  }

  /** One at a time: the system's own question takes the app away, and coming back checks again. */
  check({ ask }: { ask: boolean }): Promise<boolean> {
    const check = this.latestCheck
      .then(() => this.findObstacle(ask))
      .catch((): Obstacle => 'broken')
      .then((obstacle) => runInAction(() => (this.state = obstacle ?? 'ready')) === 'ready');
    this.latestCheck = check;
    return check;
  }

  cameraFailed(): void {
    runInAction(() => (this.state = 'broken'));
  }

  private async findObstacle(ask: boolean): Promise<Obstacle | null> {
    const { camera, files } = this.ports;
    let refusal = refused(await camera.permissions());
    if (refusal && ask) refusal = refused(await camera.requestPermissions());
    return refusal ?? (((await files.freeBytes()) ?? Infinity) < MIN_FREE_BYTES ? 'space' : null);
  }
}
