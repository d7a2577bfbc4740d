interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

const MAX_CORNER_RADIUS = 4;

/** Returns one SVG path that draws all of `rectangles` with rounded corners. */
export function buildRectanglesPath(rectangles: Rectangle[]): string {
  return rectangles
    .filter(({ height }) => height > 0)
    .map(({ x, y, width, height }) => {
      const radius = Math.min(MAX_CORNER_RADIUS, width / 3, height / 2);
      const right = x + width;
      const bottom = y + height;
      return (
        `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}` +
        `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}` +
        `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}` +
        `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`
      );
    })
    .join('');
}
