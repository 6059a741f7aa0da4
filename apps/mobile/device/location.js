import { Accuracy, getCurrentPositionAsync } from "expo-location";

async function getPosition() {
  const { coords } = await getCurrentPositionAsync({
    // Lower accuracies leave GPS off on Android, and so fail without a network.
    accuracy: Accuracy.High,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = { getPosition };
