import { DEFAULT_AVATAR } from "@twomorrow/rules";
import { drawArm, drawTorso } from "./body.js";
import {
  drawEars,
  drawExpression,
  drawFace,
  FACIAL_HAIR,
  GLASSES,
} from "./face.js";
import { HAIR_STYLES } from "./hairStyles.js";
import { COVERING_STYLES } from "./headCoverings.js";
import { getPalette } from "./palette.js";
import { drawCircle, drawGroup, drawShape, drawSvg } from "./shapes.js";

const COUPLE_WIDTH = 196;
const COUPLE_HEIGHT = 140;
export const COUPLE_ASPECT_RATIO = COUPLE_WIDTH / COUPLE_HEIGHT;

const HEAD_STYLES = { ...HAIR_STYLES, ...COVERING_STYLES };
const HEART = drawShape("M0 8C-14-1-7-12 0-5 7-12 14-1 0 8Z", "#FF4FD8");

// Separates dark hair from a dark background.
const BACKDROP = drawCircle(0, -3, 50, "#B79CFF", 0.2);

// Arm poses of a figure whose partner stands at positive x.
const RESTING_ARM = { shoulder: [-19, 45], elbow: [-33, 54], hand: [-33, 76] };
const HOLDING_ARM = { shoulder: [19, 45], elbow: [27, 66], hand: [41, 70] };
const WAVING_ARM = { shoulder: [19, 45], elbow: [42, 54], hand: [47, 28] };
const BACK_HUG_ARM = { shoulder: [19, 45], elbow: [40, 62], hand: [60, 56] };
const WAIST_HUG_ARM = { shoulder: [-19, 47], elbow: [-20, 78], hand: [58, 60] };
const RETURNING_HUG_ARM = {
  shoulder: [-19, 45],
  elbow: [-34, 82],
  hand: [40, 76],
};

/** Returns the layers of one figure, whose head leans by `tilt` degrees and moves by `headOffset`. */
function createFigure(
  partialAvatar,
  { tilt = 0, headOffset = 0, isBeaming = false } = {},
) {
  const avatar = { ...DEFAULT_AVATAR, ...partialAvatar };
  const palette = getPalette(avatar);
  const { behind = [], front } = HEAD_STYLES[avatar.hairStyle](palette);
  const headTransform = `translate(${headOffset}) rotate(${tilt} 0 28)`;
  return {
    backHair: drawGroup(headTransform, behind),
    torso: drawTorso(avatar, palette),
    head: drawGroup(
      headTransform,
      drawEars(palette),
      drawFace(palette),
      FACIAL_HAIR[avatar.facialHair](palette),
      drawExpression(isBeaming),
      front,
      GLASSES[avatar.glasses],
    ),
    drawArm: (pose) => drawArm(avatar, palette, pose),
  };
}

/** Returns functions that draw layers `offset` units either side of the centre, facing inwards. */
function createSides(offset) {
  const center = COUPLE_WIDTH / 2;
  return {
    drawLeft: (...layers) =>
      drawGroup(`translate(${center - offset} 56)`, ...layers),
    drawRight: (...layers) =>
      drawGroup(`translate(${center + offset} 56) scale(-1 1)`, ...layers),
  };
}

function drawStanding(figure, innerArm) {
  return [
    figure.backHair,
    ...figure.drawArm(RESTING_ARM),
    ...figure.drawArm(innerArm),
    ...figure.torso,
    figure.head,
  ];
}

function drawHoldingHands(avatars) {
  const [left, right] = avatars.map((avatar) =>
    createFigure(avatar, { tilt: 3 }),
  );
  const { drawLeft, drawRight } = createSides(45);
  return [
    drawLeft(BACKDROP),
    drawRight(BACKDROP),
    drawRight(drawStanding(right, HOLDING_ARM)),
    drawLeft(drawStanding(left, HOLDING_ARM)),
  ];
}

function drawHug(avatars) {
  const [left, right] = avatars.map((avatar) =>
    createFigure(avatar, { tilt: 9, headOffset: -6, isBeaming: true }),
  );
  const { drawLeft, drawRight } = createSides(27);
  return [
    drawLeft(BACKDROP),
    drawRight(BACKDROP),
    drawRight(right.backHair),
    drawLeft(left.backHair),
    drawRight(right.drawArm(BACK_HUG_ARM), right.torso),
    drawLeft(left.torso, left.drawArm(WAIST_HUG_ARM)),
    drawRight(right.drawArm(RETURNING_HUG_ARM), right.head),
    drawLeft(left.head),
    drawGroup("translate(98 11)", HEART),
  ];
}

export function renderCoupleSvg({ left, right, hugging }) {
  const drawCouple = hugging ? drawHug : drawHoldingHands;
  return drawSvg(
    `0 0 ${COUPLE_WIDTH} ${COUPLE_HEIGHT}`,
    drawCouple([left, right]),
  );
}

/** A square picture of one figure, waving. */
export function renderPortraitSvg(avatar) {
  return drawSvg(
    "-70 -56 140 140",
    drawStanding(createFigure(avatar), WAVING_ARM),
  );
}

/** A square picture of the head, framed for a round crop. */
export function renderBadgeSvg(avatar) {
  const { backHair, torso, head } = createFigure(avatar);
  return drawSvg("-44 -46 88 88", backHair, torso, head);
}
