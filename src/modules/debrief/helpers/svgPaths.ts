/** SVG path data. Paths concatenate, so a lane is one element however many events it has. */

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A rectangle from `left`, vertically centered on `centerY`. */
export function createBarPath(
  left: number,
  centerY: number,
  width: number,
  height: number,
): string {
  const radius = Math.min(3, Math.floor(width / 4), Math.floor(height / 2));
  const innerWidth = roundCoordinate(width - 2 * radius);
  const innerHeight = height - 2 * radius;
  const createCorner = (xSign: number, ySign: number) =>
    radius > 0
      ? `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`
      : '';
  return (
    `M${roundCoordinate(left + radius)} ${centerY - height / 2}` +
    `h${innerWidth}${createCorner(1, 1)}v${innerHeight}${createCorner(-1, 1)}` +
    `h${-innerWidth}${createCorner(-1, -1)}v${-innerHeight}` +
    `${createCorner(1, -1)}z`
  );
}

export function createDotPath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createBoltPath(x: number, y: number): string {
  return `M${x + 2} ${y - 9}l-7 10h4.5l-2 8l7.5-11h-4.5z`;
}

export function createDiamondPath(x: number, y: number): string {
  return `M${x} ${y - 6}l6 6l-6 6l-6-6z`;
}
