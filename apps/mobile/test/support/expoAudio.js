// Replaces expo-audio, which needs its native module at import.
export const RecordingPresets = { HIGH_QUALITY: {} };

export const fakeRecorder = {
  uri: "file:///cache/recording.m4a",
  prepareToRecordAsync: jest.fn(async () => {}),
  record: jest.fn(),
  stop: jest.fn(async () => {}),
  getStatus: jest.fn(() => ({ durationMillis: 12_000, metering: -20 })),
};

const fakePlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
};

export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
export const setAudioModeAsync = jest.fn(async () => {});
export const useAudioPlayer = () => fakePlayer;
export const useAudioPlayerStatus = () => ({ playing: false, currentTime: 0 });
export const useAudioRecorder = () => fakeRecorder;
export const useAudioRecorderState = (recorder) => recorder.getStatus();
