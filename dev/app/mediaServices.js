export const mediaServices = {};

export async function createMediaServices() {
  return mediaServices;
}
