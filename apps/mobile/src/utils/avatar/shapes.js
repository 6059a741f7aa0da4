export function drawShape(path, fill, opacity = 1) {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path, stroke, width) {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(x, y, radius, fill, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawGroup(transform, ...elements) {
  return `<g transform="${transform}">${elements.flat().join("")}</g>`;
}

/** Draws `elements` and their reflection across x = 0. */
export function drawMirrored(...elements) {
  return elements.flat().join("") + drawGroup("scale(-1 1)", ...elements);
}

export function drawSvg(viewBox, ...elements) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements.flat().join("")}</svg>`;
}
