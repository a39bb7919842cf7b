import { MediaError, type MediaStore } from '../../../app/src/core/ports/MediaStore';
import type { Dice } from './Dice';

/** Holds every request and every reply until the history delivers it, in any order, or loses it. */
export class Wire {
  private held: { deliver: () => void; lose: () => void }[] = [];
  private mended = false;

  constructor(private readonly dice: Dice) {}

  linkTo(server: MediaStore): MediaStore {
    return new Proxy(server, {
      get:
        (_, method: keyof MediaStore) =>
        async (...args: unknown[]) => {
          await this.travel();
          // A request that has left still arrives after its sender has given up on it.
          const sent = this.dice.chance(50)
            ? args
            : args.filter((arg) => !(arg instanceof AbortSignal));
          const reply = await Reflect.apply(server[method], server, sent);
          await this.travel();
          return reply;
        },
    });
  }

  moveOne() {
    if (this.held.length === 0) return;
    const [message] = this.held.splice(this.dice.below(this.held.length), 1);
    if (this.dice.chance(4)) message.lose();
    else message.deliver();
  }

  mend() {
    this.mended = true;
    for (const message of this.held.splice(0)) message.deliver();
  }

  private async travel() {
    if (this.mended) return;
    await new Promise<void>((deliver, fail) =>
      this.held.push({ deliver, lose: () => fail(new MediaError('network')) }),
    );
  }
}
