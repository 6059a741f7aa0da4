import { AVATAR_OPTIONS, avatarSchema, DEFAULT_AVATAR } from "@twomorrow/rules";
import fc from "fast-check";
import { parse } from "react-native-svg";
import { renderCoupleSvg, renderPortraitSvg } from "#utils/avatar/renderAvatar";

const FEATURES = Object.entries(AVATAR_OPTIONS);

const partialAvatars = fc.record(
  Object.fromEntries(
    FEATURES.map(([feature, options]) => [
      feature,
      fc.constantFrom(...options),
    ]),
  ),
  { requiredKeys: [], noNullPrototype: true },
);

test("any two avatars give a complete SVG document in either pose", () => {
  const couples = fc.record({
    left: partialAvatars,
    right: partialAvatars,
    hugging: fc.boolean(),
  });
  fc.assert(
    fc.property(couples, (couple) => {
      const svg = renderCoupleSvg(couple);
      expect(svg).not.toMatch(/undefined|NaN|>,</);
      expect(parse(svg).tag).toBe("svg");
    }),
  );
});

test.each(FEATURES)(
  "every %s option draws a different picture",
  (feature, options) => {
    const pictures = options.map((option) =>
      renderPortraitSvg({ hairStyle: "beanie", [feature]: option }),
    );

    expect(new Set(pictures).size).toBe(options.length);
  },
);

test("a missing avatar is drawn as the default", () => {
  expect(renderPortraitSvg(null)).toBe(renderPortraitSvg(DEFAULT_AVATAR));
});

test("the schema accepts any subset of the features", () => {
  fc.assert(
    fc.property(partialAvatars, (avatar) => avatarSchema.isValidSync(avatar)),
  );
});

test.each(["mohawk", "", null, 3])(
  "the schema refuses the hair style %p",
  (hairStyle) => {
    expect(avatarSchema.isValidSync({ hairStyle })).toBe(false);
  },
);
