import sharp from "sharp";
import { PALETTES } from "./palettes.js";
import { createRandom } from "./random.js";
import { SCENES } from "./scenes.js";
import { CANVAS_SIZE, drawSky } from "./shapes.js";

/** Returns a sharp pipeline. `scene` and `palette` are names; `seed` chooses what is left out. */
export function renderScene({
  seed = 0,
  scene,
  palette,
  width = 1200,
  height = 900,
  progress = 0,
}) {
  const random = createRandom(seed);
  const drawScene = SCENES[scene] ?? random.pickItem(Object.values(SCENES));
  const context = {
    random,
    progress,
    palette: PALETTES[palette] ?? random.pickItem(Object.values(PALETTES)),
    sun: {
      x: random.getNumber(260, 740),
      y: random.getNumber(320, 400),
      radius: random.getNumber(65, 95),
    },
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
    ${drawSky(context)}${drawScene(context)}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** Returns the JPEG bytes of an illustration; see `renderScene` for `options`. */
export function drawPicture(options = {}) {
  return renderScene(options).jpeg({ quality: 92 }).toBuffer();
}
