import { CREAM } from "./palette.js";
import { drawCircle, drawLine, drawMirrored, drawShape } from "./shapes.js";

// The second subpath winds the other way, which cuts the opening for the face.
const HIJAB_PATH =
  "M0-37C21-37 34-22 34 0 34 14 31 22 27 29 33 42 16 54 0 54S-33 42-27 29C-31 22-34 14-34 0-34-22-21-37 0-37Z" +
  "M0-22C-14-20-24-11-24 3S-13 27 0 27 24 17 24 3 14-20 0-22Z";

/** The same layers as HAIR_STYLES. */
export const COVERING_STYLES = {
  hijab: ({ covering, coveringShade }) => ({
    front: [
      drawShape("M-23-10Q0-19 23-10L14-26H-14Z", coveringShade),
      drawShape(HIJAB_PATH, covering),
      drawLine(
        "M27 22C18 36 0 38-18 33M21 38C12 46 0 47-10 44",
        coveringShade,
        1.8,
      ),
    ],
  }),
  turban: ({ covering, coveringShade }) => ({
    front: [
      drawShape("M-12-15H12L0-28Z", CREAM),
      drawShape("M28 3C40-18 28-42 2-45L-8-26Q12-9 22-8Z", coveringShade),
      drawShape(
        "M-28 3C-40-18-28-43 0-45Q12-45 20-38C8-24-10-11-22-8Z",
        covering,
      ),
      drawLine(
        "M-29-14C-16-18 0-30 9-41M-26-27q12-4 21-14",
        coveringShade,
        1.6,
      ),
      drawLine("M29-13Q18-16 9-23M28-24q-7-2-12-6", covering, 1.6),
    ],
  }),
  beanie: ({ covering, coveringShade, hair }) => ({
    front: [
      drawMirrored(drawShape("M19-14H29Q30-4 27 2 21-4 19-14Z", hair)),
      drawCircle(0, -42, 6.5, coveringShade),
      drawShape("M-28-18C-27-46 27-46 28-18Z", covering),
      drawLine("M-25-15.5Q0-22 25-15.5", coveringShade, 11),
      drawMirrored(
        drawLine("M4-21.5v5.5M12-21v5.5M20-19.5v5.5", covering, 1.5),
      ),
    ],
  }),
};
