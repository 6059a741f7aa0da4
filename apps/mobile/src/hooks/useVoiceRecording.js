import { focusManager } from "@tanstack/react-query";
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useRef, useState } from "react";
import { useAssetImport } from "#hooks/useAssetImport";
import { useListener } from "#hooks/useListener";
import { usePermission } from "#hooks/usePermission";
import { showErrorToast } from "#utils/toasts";

// LOW_QUALITY is AMR on Android, which an iPhone cannot play.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

// iOS resets whichever of the two options is left out.
function setRecordingMode(allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function showRecordingError() {
  showErrorToast(
    "The recording didn’t work. Is another app using the microphone?",
  );
}

/** Calls `onRecord(localFile)` when a recording ends. */
export function useVoiceRecording(onRecord) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const requestPermission = usePermission("microphone");
  const { importAssets } = useAssetImport();
  const [isRecording, setIsRecording] = useState(false);
  const isSwitching = useRef(false);

  async function beginRecording() {
    if (!(await requestPermission())) return;
    await setRecordingMode(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    setIsRecording(true);
  }

  async function saveRecording() {
    const durationSeconds = recorder.getStatus().durationMillis / 1000;
    await recorder.stop();
    const asset = { uri: recorder.uri, kind: "audio", durationSeconds };
    const { files, errors } = await importAssets([asset]);
    if (errors.length > 0) showErrorToast(errors[0]);
    else onRecord(files[0]);
    // In recording mode, iOS plays through the earpiece.
    await setRecordingMode(false);
  }

  /** Starts or stops. Calls made while the recorder is switching are ignored. */
  async function toggleRecording() {
    if (isSwitching.current) return;
    isSwitching.current = true;
    const transition = isRecording
      ? saveRecording().finally(() => setIsRecording(false))
      : beginRecording();
    await transition.catch(showRecordingError);
    isSwitching.current = false;
  }

  // The system may end a backgrounded app, so what was said so far is saved at once.
  useListener(focusManager.subscribe, (isFocused) => {
    if (isRecording && !isFocused) toggleRecording();
  });

  return { recorder, isRecording, toggleRecording };
}
