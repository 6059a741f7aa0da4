import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import { renderScene } from "./pictures.js";

export const VIDEO_SIZE = { width: 640, height: 480 };
const DISTINCT_FRAME_COUNT = 18;
const OUTPUT_FORMATS = {
  webm: WebMOutputFormat,
  mp4: Mp4OutputFormat,
  mov: MovOutputFormat,
};

// A lossy WebP image is one VP8 key frame in a RIFF chunk, so sharp can act as the video encoder.
async function encodeFrame(sceneOptions) {
  const webp = await renderScene({ ...sceneOptions, ...VIDEO_SIZE })
    .webp({ effort: 0 })
    .toBuffer();
  const chunkOffset = webp.indexOf("VP8 ");
  const frameOffset = chunkOffset + 8;
  return webp.subarray(
    frameOffset,
    frameOffset + webp.readUInt32LE(chunkOffset + 4),
  );
}

/** Returns a silent VP8 sunset. `byteCount` pads the frames, which decoders ignore, to about that size. */
export async function createVideo({
  durationSeconds = 3,
  byteCount = 0,
  container = "webm",
  scene = "hills",
  ...sceneOptions
} = {}) {
  const frames = await Promise.all(
    Array.from({ length: DISTINCT_FRAME_COUNT }, (_, index) =>
      encodeFrame({
        ...sceneOptions,
        scene,
        progress: index / DISTINCT_FRAME_COUNT,
      }),
    ),
  );
  const source = new EncodedVideoPacketSource("vp8");
  const output = new Output({
    format: new OUTPUT_FORMATS[container](),
    target: new BufferTarget(),
  });
  const frameRate = Math.ceil(DISTINCT_FRAME_COUNT / durationSeconds);
  const frameCount = Math.round(frameRate * durationSeconds);
  output.addVideoTrack(source, { frameRate });
  await output.start();

  const decoderConfig = {
    codec: "vp8",
    codedWidth: VIDEO_SIZE.width,
    codedHeight: VIDEO_SIZE.height,
  };
  for (let index = 0; index < frameCount; index += 1) {
    const frame = frames[Math.floor((index / frameCount) * frames.length)];
    const paddedLength = Math.max(
      frame.length,
      Math.ceil(byteCount / frameCount),
    );
    const bytes = Buffer.concat([frame], paddedLength);
    const packet = new EncodedPacket(
      bytes,
      "key",
      index / frameRate,
      1 / frameRate,
    );
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
