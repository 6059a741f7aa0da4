import { exceedsMaxDuration, MEDIA_LIMITS } from "@twomorrow/rules";
import {
  CustomSource,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  QTFF,
  WAVE,
  WEBM,
} from "mediabunny";
import { createUnreadableError, getExtension } from "#api/media/formats";
import { ApiError } from "#utils/errors";

// The parser loads an index or a cluster whole, at whatever size the file declares.
const MAX_READ_BYTES = 64 * 1024 * 1024;
const MAX_VIDEO_SIDE = 16_384;

// The parser's warnings quote bytes of the upload.
Logging.level = LogLevel.Silent;

function openInput(file) {
  const source = new CustomSource({
    getSize: () => file.size,
    read(start, end) {
      if (end - start > MAX_READ_BYTES) throw createUnreadableError();
      return ReadableStream.from(file.streamBytes(start, end));
    },
    prefetchProfile: "fileSystem",
    // A failed prefetch is repeated, and then reported, by the read that needs it.
    handleUnhandledError: () => {},
  });
  return new Input({ source, formats: [MP4, QTFF, WEBM, WAVE, MP3] });
}

async function readProperties(input) {
  const videoTrack = await input.getPrimaryVideoTrack();
  const kind = videoTrack ? "video" : "audio";
  const format = await input.getFormat();
  return {
    kind,
    mimeType: format.mimeType.replace(/^\w+/, kind),
    width: (await videoTrack?.getDisplayWidth()) ?? null,
    height: (await videoTrack?.getDisplayHeight()) ?? null,
    // Recorders leave the header's duration out or get it wrong, so the packets decide.
    durationSeconds: await input.computeDuration(),
  };
}

function isPlayable({ mimeType, width, height, durationSeconds }) {
  return (
    getExtension(mimeType) !== undefined &&
    durationSeconds > 0 &&
    Math.max(width, height) <= MAX_VIDEO_SIDE
  );
}

/** Returns the properties of the sealed video or audio `file`, or throws a 400. */
export async function inspectRecording(file) {
  const input = openInput(file);
  const recording = await readProperties(input)
    .catch((error) => {
      // A failing disk is the server's fault, and worth a retry.
      throw error.syscall ? error : createUnreadableError();
    })
    .finally(() => input.dispose());

  const { kind, durationSeconds } = recording;
  if (!isPlayable(recording)) throw createUnreadableError();
  if (exceedsMaxDuration(kind, durationSeconds)) {
    throw new ApiError(400, "too_long", MEDIA_LIMITS[kind].durationMessage);
  }
  return recording;
}
