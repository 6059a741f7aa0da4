async function getPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject);
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = { getPosition };
