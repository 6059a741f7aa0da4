import * as yup from "yup";
import { createChoiceField } from "./fields.js";

const FABRIC_COLORS = [
  "violet",
  "magenta",
  "coral",
  "mustard",
  "green",
  "teal",
  "blue",
  "slate",
];

export const HEAD_COVERINGS = ["hijab", "turban", "beanie"];

export const AVATAR_OPTIONS = {
  skinTone: [
    "ivory",
    "light",
    "beige",
    "golden",
    "tan",
    "bronze",
    "brown",
    "deep",
  ],
  hairStyle: [
    "short",
    "quiff",
    "buzz",
    "curls",
    "afro",
    "bob",
    "long",
    "waves",
    "bun",
    "ponytail",
    "braids",
    "locs",
    "bald",
    ...HEAD_COVERINGS,
  ],
  hairColor: [
    "black",
    "brown",
    "chestnut",
    "ginger",
    "blonde",
    "grey",
    "pink",
    "blue",
  ],
  coveringColor: FABRIC_COLORS,
  glasses: ["none", "round", "square", "winged"],
  facialHair: ["none", "stubble", "moustache", "beard"],
  top: [
    "tee",
    "stripes",
    "hoodie",
    "shirt",
    "rollneck",
    "vest",
    "dungarees",
    "cardigan",
  ],
  topColor: FABRIC_COLORS,
};

export const DEFAULT_AVATAR = {
  skinTone: "golden",
  hairStyle: "curls",
  hairColor: "brown",
  coveringColor: "teal",
  glasses: "none",
  facialHair: "none",
  top: "tee",
  topColor: "violet",
};

/** Every feature is optional: a partial avatar is merged over DEFAULT_AVATAR. */
export const avatarSchema = yup.object(
  Object.fromEntries(
    Object.entries(AVATAR_OPTIONS).map(([feature, options]) => [
      feature,
      createChoiceField(options),
    ]),
  ),
);
