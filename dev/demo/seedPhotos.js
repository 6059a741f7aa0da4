import { uploadPicture } from "../media/uploads.js";

const PICTURE_SIZE = { width: 720, height: 540 };
// Maya has not posted today, so her phone starts with Theo's photo blurred.
const MAYA_MISSED_DAYS = [0, 4, 13, 22, 30, 31, 38];
const THEO_MISSED_DAYS = [9, 13, 27, 30, 35, 38];

async function postPhoto(client, date, seed) {
  const mediaKey = await uploadPicture(client, { ...PICTURE_SIZE, seed });
  await client.put(`/photos/${date}`, { mediaKey });
}

export async function seedPhotos({ maya, theo, daysAgo, date }) {
  await Promise.all([
    !MAYA_MISSED_DAYS.includes(daysAgo) && postPhoto(maya, date, 100 + daysAgo),
    !THEO_MISSED_DAYS.includes(daysAgo) && postPhoto(theo, date, 200 + daysAgo),
  ]);
}
