import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from "expo-audio";
import { useIsOnline } from "#hooks/useIsOnline";
import { useServices } from "#hooks/useServices";
import { createNetworkError } from "#utils/apiError";
import { getMediaUri, isLocalFile } from "#utils/media/mediaSource";
import { showErrorToast } from "#utils/toasts";

const PLAYER_OPTIONS = { updateInterval: 100 };
// The player's final position and the measured duration differ slightly.
const END_TOLERANCE_SECONDS = 0.3;

export function useVoicePlayback(media) {
  const uri = getMediaUri(useServices().files, media);
  const isOnline = useIsOnline();
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const { playing, currentTime, isLoaded, error } =
    useAudioPlayerStatus(player);

  async function startPlayback() {
    if (!isLoaded && !isOnline && !isLocalFile(media))
      throw createNetworkError();
    if (error) player.replace(uri);
    await setAudioModeAsync({ playsInSilentMode: true });
    if (currentTime > media.durationSeconds - END_TOLERANCE_SECONDS)
      await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: playing,
    positionSeconds: Math.min(currentTime, media.durationSeconds),
    togglePlayback: () =>
      playing ? player.pause() : startPlayback().catch(showErrorToast),
    seekTo: (seconds) =>
      player.seekTo(Math.max(0, Math.min(seconds, media.durationSeconds))),
  };
}
