import {
  drawBalloon,
  drawCup,
  drawHill,
  drawPine,
  drawRidge,
  repeatShape,
} from "./shapes.js";

const BALLOON_COLORS = ["#E8507A", "#7C3AED", "#F59E0B"];

function drawHills({ random, palette }) {
  return repeatShape(3, (index) =>
    drawHill(random, 570 + index * 95, palette.layers[index]),
  );
}

function drawMountains({ random, palette }) {
  return repeatShape(3, (index) =>
    drawRidge(random, 610 + index * 125, palette.layers[index]),
  );
}

function drawSea({ random, palette, sun }) {
  const water = repeatShape(
    3,
    (index) =>
      `<rect y="${570 + index * 95}" width="1000" height="430" fill="${palette.layers[index]}"/>`,
  );
  const reflection = repeatShape(7, (index) => {
    const width = 220 - index * 26;
    return `<rect x="${sun.x - width / 2 + random.getNumber(-20, 20)}" y="${588 + index * 34}"
      width="${width}" height="9" rx="4.5" fill="${palette.sun}" fill-opacity="0.65"/>`;
  });
  const boat = `<g transform="translate(${sun.x > 500 ? sun.x - 280 : sun.x + 280} 640)">
    <path d="M4-14V-190L104-14ZM-6-14V-150L-74-14Z" fill="#FFFFFF"/>
    <path d="M-92 0H112L80 36H-62Z" fill="#E8507A"/></g>`;
  return water + reflection + boat;
}

function drawBuilding(random, x, top, color) {
  const windows = repeatShape(21, (index) =>
    random.getNumber(0, 1) < 0.45
      ? `<rect x="${x + 17 + (index % 3) * 28}" y="${top + 24 + Math.floor(index / 3) * 44}" width="15" height="22" rx="3" fill="#FFE39A"/>`
      : "",
  );
  return `<rect x="${x}" y="${top}" width="105" height="500" rx="6" fill="${color}"/>${windows}`;
}

function drawCity({ random, palette }) {
  const skyline = repeatShape(
    12,
    (index) =>
      `<rect x="${index * 85}" y="${random.getNumber(450, 600)}" width="86" height="550" fill="${palette.layers[0]}"/>`,
  );
  const buildings = repeatShape(9, (index) =>
    drawBuilding(
      random,
      index * 115 - 15,
      random.getNumber(540, 730),
      palette.layers[1 + (index % 2)],
    ),
  );
  return skyline + buildings;
}

function drawForest({ random, palette }) {
  return repeatShape(3, (layer) => {
    const y = 620 + layer * 105;
    const color = palette.layers[layer];
    const spacing = 75 + layer * 75;
    const pines = repeatShape(Math.ceil(1100 / spacing), (index) =>
      drawPine(
        index * spacing + random.getNumber(-30, 30),
        y,
        random.getNumber(0.5, 0.8) + layer * 0.3,
        color,
      ),
    );
    return `${pines}<rect y="${y + 15}" width="1000" height="400" fill="${color}"/>`;
  });
}

function drawDesert(context) {
  const { random, palette } = context;
  const cactus = `<path transform="translate(${random.getNumber(230, 770)} 800)" fill="none"
    d="M0 80V-290M0-110H-40Q-70-110-70-140V-210M0-160H40Q70-160 70-190V-245"
    stroke="${palette.layers[2]}" stroke-width="38" stroke-linecap="round"/>`;
  return drawHills(context) + cactus;
}

function drawBalloons(context) {
  const { random } = context;
  const balloons = repeatShape(3, (index) =>
    drawBalloon(
      230 + index * 270,
      random.getNumber(280, 480),
      random.getNumber(0.55, 1.2),
      BALLOON_COLORS[index],
    ),
  );
  return drawHills(context) + balloons;
}

function drawCoffee({ random, palette }) {
  const checks = repeatShape(
    6,
    (
      index,
    ) => `<path d="M${index * 180} 0h90v1000h-90Z" fill="#FFFFFF" fill-opacity="0.14"/>
      <path d="M0 ${index * 180}v90h1000v-90Z" fill="#FFFFFF" fill-opacity="0.14"/>`,
  );
  return `<rect width="1000" height="1000" fill="${palette.layers[1]}"/>${checks}
    ${drawCup(325, 400, random.getNumber(-70, -20), palette.sky[1])}
    ${drawCup(675, 610, random.getNumber(0, 40), palette.sun)}`;
}

/** Each draws its foreground over the sky. */
export const SCENES = {
  hills: drawHills,
  mountains: drawMountains,
  sea: drawSea,
  city: drawCity,
  forest: drawForest,
  desert: drawDesert,
  balloons: drawBalloons,
  coffee: drawCoffee,
};
