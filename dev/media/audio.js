import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  WavOutputFormat,
} from "mediabunny";
import { createRandom } from "./random.js";

const SAMPLE_RATE = 8000;
const SAMPLES_PER_NOTE = SAMPLE_RATE / 2;
const AMPLITUDE = 9000;
const PENTATONIC_FREQUENCIES = [261.6, 293.7, 329.6, 392, 440, 523.3];
const OUTPUT_FORMATS = { wav: WavOutputFormat, mp4: Mp4OutputFormat };

function synthesizeMelody(seed, durationSeconds) {
  const random = createRandom(seed);
  const samples = new Int16Array(durationSeconds * SAMPLE_RATE);
  let frequency;
  for (let index = 0; index < samples.length; index += 1) {
    const seconds = (index % SAMPLES_PER_NOTE) / SAMPLE_RATE;
    if (seconds === 0) frequency = random.pickItem(PENTATONIC_FREQUENCIES);
    const envelope = Math.exp(-8 * seconds);
    samples[index] =
      AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequency * seconds);
  }
  return new Uint8Array(samples.buffer);
}

/** Returns a music-box melody as 16-bit PCM. */
export async function createAudio({
  seed = 0,
  durationSeconds = 6,
  container = "wav",
} = {}) {
  const source = new EncodedAudioPacketSource("pcm-s16");
  const output = new Output({
    format: new OUTPUT_FORMATS[container](),
    target: new BufferTarget(),
  });
  output.addAudioTrack(source);
  await output.start();
  const samples = synthesizeMelody(seed, durationSeconds);
  await source.add(new EncodedPacket(samples, "key", 0, durationSeconds), {
    decoderConfig: {
      codec: "pcm-s16",
      numberOfChannels: 1,
      sampleRate: SAMPLE_RATE,
    },
  });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
