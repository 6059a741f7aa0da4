import { AVATAR_OPTIONS, HEAD_COVERINGS } from "@twomorrow/rules";

export const CATEGORIES = [
  { value: "face", label: "Face" },
  { value: "hair", label: "Hair" },
  { value: "clothes", label: "Clothes" },
];

export const FEATURE_LABELS = {
  skinTone: "Skin tone",
  glasses: "Glasses",
  facialHair: "Facial hair",
  hairStyle: "Hair or head covering",
  coveringColor: "Covering colour",
  hairColor: "Hair colour",
  top: "Top",
  topColor: "Top colour",
};

export function listFeatures(category, avatar) {
  const coveringFeatures = HEAD_COVERINGS.includes(avatar.hairStyle)
    ? ["coveringColor"]
    : [];
  return {
    face: ["skinTone", "glasses", "facialHair"],
    hair: ["hairStyle", ...coveringFeatures, "hairColor"],
    clothes: ["top", "topColor"],
  }[category];
}

/** Picks new hair and clothes. The face stays, since people set it to match their own. */
export function shuffleAvatar(avatar) {
  const entries = [
    "hairStyle",
    "hairColor",
    "coveringColor",
    "top",
    "topColor",
  ].map((feature) => {
    const options = AVATAR_OPTIONS[feature];
    return [feature, options[Math.floor(Math.random() * options.length)]];
  });
  return { ...avatar, ...Object.fromEntries(entries) };
}
