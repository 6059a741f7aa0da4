import { buildPostsQuery, presentPhotoDay } from "#api/photos/photoDays";

export function buildTodayPhotosQuery(viewer) {
  return buildPostsQuery(viewer, viewer.couple.currentDay);
}

export function presentTodayPhotos(viewer, posts) {
  return presentPhotoDay(viewer, { date: viewer.couple.currentDay, posts });
}
