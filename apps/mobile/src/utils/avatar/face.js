import { BLUSH, CREAM, INK } from "./palette.js";
import { drawCircle, drawLine, drawMirrored, drawShape } from "./shapes.js";

// Every part is drawn around the centre of the face, which spans 54 by 57 units.
const FACE_PATH = "M-27 0C-27-19-16-29 0-29S27-19 27 0 16 28 0 28-27 19-27 0Z";

const MOUSTACHE_PATH =
  "M0 10.6C3 8.4 9 9.5 11.5 14.5 7 15.8 2.5 15 0 13.2-2.5 15-7 15.8-11.5 14.5-9 9.5-3 8.4 0 10.6Z";

export const GLASSES = {
  none: [],
  round: [
    drawMirrored(
      drawLine(
        "M3 2a8 8 0 1 0 16 0 8 8 0 1 0-16 0M19 1l7.5-2M0 .5q2 0 3 1",
        INK,
        1.7,
      ),
    ),
  ],
  square: [
    drawMirrored(
      drawLine(
        "M6-4.5h11q3 0 3 3v5q0 5.5-5 5.5H8q-5 0-5-5.5v-5q0-3 3-3M20-1l6.5-1M0 0h3",
        INK,
        2.3,
      ),
    ),
  ],
  winged: [
    drawMirrored(
      drawLine(
        "M3 1q0-5 7-5.2T22-6q0 15-11 15Q3 9 3 1M22-3l4.5 1M0 .5h3",
        INK,
        2,
      ),
    ),
  ],
};

export const FACIAL_HAIR = {
  none: () => [],
  stubble: ({ hairShade }) => [
    drawShape(
      "M-26.7 5C-22 16-13 15-9 12Q0 9 9 12C13 15 22 16 26.7 5 25 20 14 28 0 28S-25 20-26.7 5Z",
      hairShade,
      0.28,
    ),
  ],
  moustache: ({ hair }) => [drawShape(MOUSTACHE_PATH, hair)],
  beard: ({ hair, skin }) => [
    drawShape(
      "M-27.3-2C-24 14-15 15-10 12Q0 8.5 10 12C15 15 24 14 27.3-2 30 22 17 35 0 35S-30 22-27.3-2Z",
      hair,
    ),
    drawShape("M-8.5 15.5Q0 12.5 8.5 15.5 8 24 0 24T-8.5 15.5Z", skin),
  ],
};

export function drawEars({ skin, skinShade }) {
  return drawMirrored(
    drawCircle(27, 4, 5.5, skin),
    drawCircle(28, 4, 2.4, skinShade),
  );
}

export function drawFace({ skin, skinShade, hairShade }) {
  return [
    drawShape(FACE_PATH, skin),
    drawMirrored(
      drawCircle(17, 10.5, 4.8, BLUSH, 0.34),
      drawLine("M7.5-7q3.5-2.2 7 0", hairShade, 1.8),
    ),
    drawLine("M-2 7.5q2 1.8 4 0", skinShade, 1.8),
  ];
}

export function drawExpression(isBeaming) {
  if (isBeaming) {
    return [
      drawMirrored(drawLine("M7 3.5q4-5.5 8 0", INK, 2.3)),
      drawShape("M-6 14.8q6 1.4 12 0Q5.5 22 0 22t-6-7.2Z", INK),
      drawShape("M-3.4 20.8Q0 17 3.4 20.8 0 23.2-3.4 20.8Z", BLUSH),
    ];
  }
  return [
    drawMirrored(drawCircle(11, 2, 3.3, INK)),
    drawCircle(-9.9, 0.8, 1.1, CREAM),
    drawCircle(12.1, 0.8, 1.1, CREAM),
    drawLine("M-5.5 16.3q5.5 5.4 11 0", INK, 2.1),
  ];
}
