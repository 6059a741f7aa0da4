import { BLUSH } from "./palette.js";
import { drawCircle, drawLine, drawMirrored, drawShape } from "./shapes.js";

const CENTRE_PARTING =
  "M-28 3C-34-23-19-35 0-35S34-23 28 3C22-10 8-11 0-22-8-11-22-10-28 3Z";
const SIDE_PARTING =
  "M-28 3C-34-23-19-35 0-35S34-23 28 3C25-8 17-11 12-20 2-10-20-15-28 3Z";
const CLOSE_CROP =
  "M-27 0C-31-21-17-32 0-32S31-21 27 0C24-5 23-10 21-15Q0-22-21-15C-23-10-24-5-27 0Z";

function drawShine({ hairShine }) {
  return drawLine("M-20-22q5-7 13-8", hairShine, 2.4);
}

function drawCurls(centers, radius, fill) {
  return drawMirrored(centers.map(([x, y]) => drawCircle(x, y, radius, fill)));
}

/** Each style returns the layers drawn `behind` the body and in `front` of the face. */
export const HAIR_STYLES = {
  short: (palette) => ({
    front: [
      drawShape(
        "M-27 1C-35-18-25-36-4-36Q8-40 17-32C31-30 33-14 27 1Q22-5 20-15C10-9-8-10-19-15Q-22-5-27 1Z",
        palette.hair,
      ),
      drawShine(palette),
    ],
  }),
  quiff: ({ hair, hairShine }) => ({
    front: [
      drawShape(
        "M-27 1C-32-14-30-27-20-31-14-44 6-39 19-44Q25-38 22-30C31-25 31-12 27 1Q22-7 21-17C8-22-8-16-20-18Q-22-7-27 1Z",
        hair,
      ),
      drawLine("M-13-27c5-8 16-5 25-9", hairShine, 2.4),
    ],
  }),
  buzz: ({ hair }) => ({ front: [drawShape(CLOSE_CROP, hair)] }),
  curls: ({ hair, hairShine }) => ({
    front: [
      drawCurls(
        [
          [0, -31],
          [13, -29],
          [22, -21],
          [7, -23],
        ],
        10,
        hair,
      ),
      drawCurls([[27, -10]], 6.5, hair),
      drawLine("M-19-27q2-5 7-5M-3-33q4-3 8 0M14-25q5-1 7 3", hairShine, 1.8),
    ],
  }),
  afro: ({ hair, hairShine }) => ({
    behind: [
      drawCircle(0, -11, 33, hair),
      drawCurls(
        [
          [0, -35],
          [15, -32],
          [26, -22],
          [30, -9],
          [27, 4],
        ],
        13,
        hair,
      ),
    ],
    front: [
      drawShape(CLOSE_CROP, hair),
      drawLine("M-29-24q1-6 7-7M-14-36q4-4 9-3", hairShine, 2),
    ],
  }),
  bob: (palette) => ({
    behind: [
      drawShape("M-31-8H31Q40 29 20 29H-20Q-40 29-31-8Z", palette.hairShade),
    ],
    front: [
      drawShape(
        "M-22 29C-36 29-36 12-33-6S-19-35 0-35 30-24 33-6 36 29 22 29Q29 10 22-11H11L9-17 7-11H-22Q-29 10-22 29Z",
        palette.hair,
      ),
      drawShine(palette),
    ],
  }),
  long: (palette) => ({
    behind: [drawShape("M-30-6H30L33 46H-33Z", palette.hairShade)],
    front: [
      drawMirrored(
        drawShape(
          "M26-22C37-8 32 14 37 36Q39 51 22 55C16 40 28 22 25-3Z",
          palette.hair,
        ),
      ),
      drawShape(CENTRE_PARTING, palette.hair),
      drawShine(palette),
    ],
  }),
  waves: (palette) => ({
    behind: [drawShape("M-30-6H30L32 42H-32Z", palette.hairShade)],
    front: [
      drawMirrored(
        drawShape(
          "M24-25C35-17 31-8 36 0S34 14 39 24 35 37 35 42 26 51 19 47C26 41 17 35 22 26S25 8 25-3Z",
          palette.hair,
        ),
      ),
      drawShape(SIDE_PARTING, palette.hair),
      drawShine(palette),
    ],
  }),
  bun: (palette) => ({
    front: [
      drawCircle(0, -38, 11.5, palette.hair),
      drawLine("M-8-34.5q8-3 16 0", BLUSH, 3.5),
      drawShape(CENTRE_PARTING, palette.hair),
      drawShine(palette),
    ],
  }),
  ponytail: (palette) => ({
    behind: [
      drawShape(
        "M-16-30C-26-46-46-35-43-13S-42 14-45 22C-30 22-27 6-27-10Z",
        palette.hair,
      ),
      drawLine("M-20-31l-7 8", BLUSH, 5),
    ],
    front: [drawShape(SIDE_PARTING, palette.hair), drawShine(palette)],
  }),
  braids: (palette) => ({
    front: [
      drawCurls(
        [
          [28, 13],
          [27, 22],
          [25.5, 31],
          [24, 40],
        ],
        6,
        palette.hair,
      ),
      drawMirrored(
        drawShape("M23 45q8 8 0 13-8-5 0-13Z", palette.hair),
        drawLine("M20.5 46.5h5.5", BLUSH, 3),
      ),
      drawCurls([[28, 3]], 5.5, palette.hair),
      drawShape(CENTRE_PARTING, palette.hair),
      drawShine(palette),
    ],
  }),
  locs: ({ hair, hairShade, hairShine }) => ({
    behind: [drawMirrored(drawLine("M20 0v34M27 0q2 18 1 32", hairShade, 6.5))],
    front: [
      drawShape(CLOSE_CROP, hair),
      drawMirrored(
        drawLine(
          "M0-34C26-35 37-10 36 24M3-29C24-28 29-10 28.5 12M2-26q16 2 19 15M2-26q8 4 9 11",
          hair,
          6.5,
        ),
        drawLine("M32.5 4l4.5-.5M34 15h4M25.5-6l4-1", hairShine, 1.4),
      ),
    ],
  }),
  bald: () => ({
    front: [drawShape("M-17-17q4-8 13-8.5-8 3-13 8.5Z", "#FFFFFF", 0.45)],
  }),
};
