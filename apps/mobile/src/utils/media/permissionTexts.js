/** For each permission: `subject` names it, `reason` explains it, and `alternative` works without it. */
export const PERMISSION_TEXTS = {
  camera: {
    title: "Use your camera?",
    subject: "Camera",
    reason:
      "Twomorrow opens the camera only when you take a photo for the two of you.",
    alternative: "choose a photo from your gallery",
  },
  library: {
    title: "Look through your photos?",
    subject: "Photo",
    reason:
      "Twomorrow shows what you took that day. Only the ones you choose leave your phone.",
    alternative: "pick them yourself with the add button",
  },
  gallerySave: {
    title: "Save to your gallery?",
    subject: "Photo",
    reason:
      "Twomorrow adds a photo or video to your gallery only when you tap Save.",
    alternative: "keep enjoying it here",
  },
  microphone: {
    title: "Use your microphone?",
    subject: "Microphone",
    reason: "Twomorrow listens only while you record a voice note.",
    alternative: "write it down instead",
  },
  location: {
    title: "Use your location?",
    subject: "Location",
    reason:
      "Twomorrow checks where you are once, to fill in this place. It never follows you.",
    alternative: "type the name of the place",
  },
};
