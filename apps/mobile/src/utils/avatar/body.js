import { CREAM } from "./palette.js";
import { drawCircle, drawLine, drawMirrored, drawShape } from "./shapes.js";

const TORSO_PATH = "M-24 100V52C-24 39-14 33 0 33S24 39 24 52V100Z";
const ROUND_NECKLINE = "M-8 33Q-8 41 0 41T8 33L6 24H-6Z";
const V_NECKLINE = "M-8 33L0 45 8 33 6 24H-6Z";
const ARM_WIDTH = 12;
const HAND_RADIUS = 6.2;

/** Each top returns its `sleeve` colour and the `details` drawn over the torso. */
const TOPS = {
  tee: ({ topShade, skinShade }) => ({
    sleeve: topShade,
    details: [drawShape(ROUND_NECKLINE, skinShade)],
  }),
  stripes: ({ topShade, skinShade }) => ({
    sleeve: topShade,
    details: [
      drawShape(
        "M-23 46H23L24 50H-24ZM-24 56H24V60H-24ZM-24 66H24V70H-24ZM-24 76H24V80H-24Z",
        CREAM,
      ),
      drawShape(ROUND_NECKLINE, skinShade),
    ],
  }),
  hoodie: ({ topShade, skinShade }) => ({
    sleeve: topShade,
    details: [
      drawShape(ROUND_NECKLINE, skinShade),
      drawMirrored(drawLine("M16 30Q14 39 0 42", topShade, 9)),
      drawMirrored(drawLine("M5 45v11", CREAM, 1.8)),
    ],
  }),
  shirt: ({ topShade, skinShade }) => ({
    sleeve: topShade,
    details: [
      drawShape(V_NECKLINE, skinShade),
      drawMirrored(drawShape("M0 43L8 31 14 35 9 48Z", CREAM)),
      ...[53, 63, 73].map((y) => drawCircle(0, y, 1.5, CREAM)),
    ],
  }),
  rollneck: ({ topShade }) => ({
    sleeve: topShade,
    details: [
      drawLine("M-6 32q6 3 12 0", topShade, 13),
      drawLine("M-18 56l6-5 6 5 6-5 6 5 6-5 6 5", CREAM, 2),
    ],
  }),
  vest: ({ skin, skinShade, top }) => ({
    sleeve: skin,
    torso: skin,
    details: [
      drawShape("M-7 34Q0 38 7 34L6 24H-6Z", skinShade),
      drawShape(
        "M-24 100V60Q-16 54-17 37L-11 34Q-11 49 0 49T11 34L17 37Q16 54 24 60V100Z",
        top,
      ),
    ],
  }),
  dungarees: ({ top, skinShade }) => ({
    sleeve: "#E4D3C3",
    torso: "#F3E6D8",
    details: [
      drawShape(ROUND_NECKLINE, skinShade),
      drawShape(
        "M-24 100V72Q-16 70-16 58V36.5L-10 34V50H10V34L16 36.5V58Q16 70 24 72V100Z",
        top,
      ),
      drawMirrored(drawCircle(12, 54, 1.9, CREAM)),
    ],
  }),
  cardigan: ({ topShade, skinShade }) => ({
    sleeve: topShade,
    details: [
      drawShape("M-11 34H11L7 100H-7Z", CREAM),
      drawShape(ROUND_NECKLINE, skinShade),
      drawMirrored(drawLine("M11 35.5Q7 60 7 100", topShade, 3)),
    ],
  }),
};

export function drawTorso(avatar, palette) {
  const { torso = palette.top, details } = TOPS[avatar.top](palette);
  return [drawShape(TORSO_PATH, torso), ...details];
}

function drawHand([x, y], palette) {
  return drawCircle(x, y, HAND_RADIUS, palette.skin);
}

/** Draws an arm as a curve; `shoulder`, `elbow` and `hand` are [x, y] points. */
export function drawArm(avatar, palette, { shoulder, elbow, hand }) {
  const { sleeve } = TOPS[avatar.top](palette);
  return [
    drawLine(`M${shoulder}Q${elbow} ${hand}`, sleeve, ARM_WIDTH),
    drawHand(hand, palette),
  ];
}
