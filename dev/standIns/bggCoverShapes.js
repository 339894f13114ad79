import times from 'lodash/times.js';

// Each function returns SVG markup for a canvas of 100 by 100 units.

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(path, fill) {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path, color, width) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Concatenates `drawShape(index)` for each index below `count`. */
export function repeatShape(count, drawShape) {
  return times(count, drawShape).join('');
}

/** Concatenates `drawCell(x, y, index)` for a square grid with `step` units between cells. */
export function drawGrid(columnCount, step, drawCell) {
  return repeatShape(columnCount ** 2, (index) =>
    drawCell((index % columnCount) * step, Math.floor(index / columnCount) * step, index),
  );
}

export function rotateShape(degrees, x, y, markup) {
  return `<g transform="rotate(${degrees} ${x} ${y})">${markup}</g>`;
}

/** Repeats `markup` `count` times around the point `x`, `y`. */
export function drawRadial(count, x, y, markup) {
  return repeatShape(count, (index) => rotateShape((360 / count) * index, x, y, markup));
}

export function drawPolygon(sideCount, x, y, radius, fill) {
  const points = times(sideCount, (index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return drawPath(`M${points.join('L')}Z`, fill);
}

/** Fills the canvas below a curve that peaks near `y`. */
export function drawHill(y, fill) {
  return drawPath(`M0 ${y + 6}Q35 ${y - 8} 100 ${y + 8}V100H0Z`, fill);
}

export function drawPine(x, baseY, height, fill) {
  const half = height / 3;
  const lower = `M${x - half} ${baseY}L${x} ${baseY - height * 0.7}L${x + half} ${baseY}Z`;
  const upper = `M${x - half * 0.75} ${baseY - height * 0.4}L${x} ${baseY - height}L${x + half * 0.75} ${baseY - height * 0.4}Z`;
  return drawPath(lower + upper, fill);
}

export function drawStars() {
  return repeatShape(16, (index) =>
    drawCircle(
      (index * 37 + 9) % 100,
      (index * index * 13 + 7) % 97,
      0.6 + (index % 3) * 0.3,
      '#fff',
    ),
  );
}
