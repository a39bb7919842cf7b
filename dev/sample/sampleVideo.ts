import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { BREATH_SEC, drawScene, type Room } from '../browser/drawScene';
import { CHORD, CHORD_VOLUME } from '../browser/generatedTracks';

const PICTURE = { codec: 'vp09.00.21.08', width: 360, height: 640, framerate: 6, bitrate: 60_000 };
const SOUND = { codec: 'opus', sampleRate: 48_000, numberOfChannels: 1, bitrate: 12_000 };

/** One breath, encoded, with the metadata that its decoder needs. */
type Loop<Metadata> = [EncodedPacket, Metadata | undefined][];

const pictures = new Map<Room, Loop<EncodedVideoChunkMetadata>>();
let sound: Loop<EncodedAudioChunkMetadata> | undefined;

/** A playable video of any length, made quickly by encoding one breath and repeating its packets. */
export async function sampleVideo(room: Room, durationSec: number): Promise<Uint8Array> {
  const picture = pictures.get(room) ?? (await encodePicture(room));
  pictures.set(room, picture);
  sound ??= await encodeSound();

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const video = new EncodedVideoPacketSource('vp9');
  const audio = new EncodedAudioPacketSource('opus');
  output.addVideoTrack(video);
  output.addAudioTrack(audio);
  await output.start();
  await repeat(picture, video, durationSec);
  await repeat(sound, audio, durationSec);
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

async function repeat<Metadata>(
  loop: Loop<Metadata>,
  track: { add(packet: EncodedPacket, metadata?: Metadata): Promise<void> },
  durationSec: number,
) {
  for (let start = 0; start < durationSec; start += BREATH_SEC) {
    const end = Math.min(start + BREATH_SEC, durationSec);
    for (const [packet, metadata] of loop) {
      const timestamp = start + packet.timestamp;
      if (timestamp < end) await track.add(packet.clone({ timestamp }), metadata);
    }
  }
}

async function encodePicture(room: Room) {
  const loop: Loop<EncodedVideoChunkMetadata> = [];
  const encoder = new VideoEncoder(into(loop));
  encoder.configure(PICTURE);
  const canvas = new OffscreenCanvas(PICTURE.width, PICTURE.height);
  const duration = 1e6 / PICTURE.framerate;
  for (let index = 0; index < BREATH_SEC * PICTURE.framerate; index++) {
    drawScene(canvas.getContext('2d')!, room, index / PICTURE.framerate);
    const frame = new VideoFrame(canvas, { timestamp: index * duration, duration });
    encoder.encode(frame);
    frame.close();
  }
  await encoder.flush();
  encoder.close();
  return loop;
}

async function encodeSound() {
  const loop: Loop<EncodedAudioChunkMetadata> = [];
  const encoder = new AudioEncoder(into(loop));
  encoder.configure({ ...SOUND, opus: { frameDuration: 100_000 } });
  const data = new Float32Array(BREATH_SEC * SOUND.sampleRate).map((_, index) => {
    const angle = (2 * Math.PI * index) / SOUND.sampleRate;
    return CHORD.reduce((sum, hertz) => sum + CHORD_VOLUME * Math.sin(hertz * angle), 0);
  });
  encoder.encode(
    new AudioData({ ...SOUND, format: 'f32', numberOfFrames: data.length, timestamp: 0, data }),
  );
  await encoder.flush();
  encoder.close();
  return loop;
}

/** An encoder's failure also rejects its `flush`, which is where it is heard. */
const into = <Metadata>(loop: Loop<Metadata>) => ({
  output(chunk: EncodedVideoChunk | EncodedAudioChunk, metadata?: Metadata) {
    loop.push([EncodedPacket.fromEncodedChunk(chunk), metadata]);
  },
  error() {},
});
