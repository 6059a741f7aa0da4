// Replaces expo-video, which needs its native module at import.
export { View as VideoView } from "react-native";

const fakePlayer = {
  status: "readyToPlay",
  play: jest.fn(),
  pause: jest.fn(),
  addListener: () => ({ remove() {} }),
};

export const createVideoPlayer = jest.fn();
export const useVideoPlayer = () => fakePlayer;
