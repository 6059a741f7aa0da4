// SVG fragments on a square canvas, which a picture crops to its own proportions.
export const CANVAS_SIZE = 1000;

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

function drawGround(outline, color) {
  return `<path d="${outline} V${CANVAS_SIZE} H-100 Z" fill="${color}"/>`;
}

export function drawHill(random, y, color) {
  const rise = random.getNumber(70, 170) * random.pickItem([-1, 1]);
  const middleX = random.getNumber(380, 620);
  const endY = y + random.getNumber(-70, 70);
  return drawGround(
    `M-100 ${y} Q${middleX / 2} ${y - rise} ${middleX} ${y} T1100 ${endY}`,
    color,
  );
}

export function drawRidge(random, y, color) {
  const points = repeatShape(9, (index) => {
    const rise =
      index % 2 ? random.getNumber(90, 200) : random.getNumber(0, 50);
    return `L${index * 150 - 60 + random.getNumber(-40, 40)} ${y - rise}`;
  });
  return drawGround(`M-100 ${y} ${points}`, color);
}

export function drawPine(x, y, scale, color) {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M0-200 34-130H18L50-70H28L64-10H8V40H-8V-10H-64L-28-70H-50L-18-130H-34Z"/>`;
}

export function drawBalloon(x, y, scale, color) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-18 90C-120 0-70-90 0-90S120 0 18 90Z" fill="${color}"/>
    <path d="M-7 90C-50 0-30-90 0-90S50 0 7 90Z" fill="#FFF6E8"/>
    <path d="M-15 90-11 112M15 90 11 112" stroke="#5A3B32" stroke-width="3"/>
    <rect x="-14" y="110" width="28" height="20" rx="5" fill="#5A3B32"/></g>`;
}

export function drawCup(x, y, rotation, color) {
  return `<g transform="translate(${x} ${y}) rotate(${rotation})">
    <circle r="192" cx="8" cy="14" opacity="0.14"/><circle r="190" fill="${color}"/>
    <rect x="110" y="-24" width="95" height="48" rx="24" fill="#FFFFFF"/>
    <circle r="135" fill="#FFFFFF"/><circle r="112" fill="#A9683F"/>
    <path d="M0 62C-110-10-45-85 0-32 45-85 110-10 0 62Z" fill="#FBEBD5"/></g>`;
}

function drawStar(random) {
  return `<circle cx="${random.getNumber(0, 1000)}" cy="${random.getNumber(0, 480)}"
    r="${random.getNumber(1.5, 3.5)}" fill="#FFFFFF" fill-opacity="${random.getNumber(0.4, 1)}"/>`;
}

function drawCloud(random) {
  return `<path transform="translate(${random.getNumber(-40, 860)} ${random.getNumber(190, 400)}) scale(${random.getNumber(0.6, 1.1)})"
    d="M0 0A30 30 0 0 1 22-52 52 52 0 0 1 120-64 36 36 0 0 1 168-44 23 23 0 0 1 176 0Z" fill="#FFFFFF" fill-opacity="0.4"/>`;
}

/** `progress` (0 to 1) lowers the sun, which is what moves in a video. */
export function drawSky({ random, palette, sun, progress }) {
  const details = palette.isNight
    ? repeatShape(45, () => drawStar(random))
    : repeatShape(2, () => drawCloud(random));
  const centre = `cx="${sun.x}" cy="${sun.y + progress * 160}" fill="${palette.sun}"`;
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop offset="0.1" stop-color="${palette.sky[0]}"/><stop offset="0.7" stop-color="${palette.sky[1]}"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>${details}
    <circle ${centre} r="${sun.radius * 1.35}" fill-opacity="0.18"/><circle ${centre} r="${sun.radius}"/>`;
}
