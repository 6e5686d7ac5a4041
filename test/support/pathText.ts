/** Reads coordinates back from SVG path text. */

/** Returns the points that the `M`, `L` and `l` commands reach. An `l` follows one of the three. */
export function parseVertices(path) {
  const vertices = [];
  for (const [, command, numberText] of path.matchAll(/([MLl])([-\d. ]+)/g)) {
    const numbers = numberText.trim().split(' ').map(Number);
    for (let index = 0; index < numbers.length; index += 2) {
      const origin = command === 'l' ? vertices.at(-1) : { x: 0, y: 0 };
      vertices.push({ x: origin.x + numbers[index], y: origin.y + numbers[index + 1] });
    }
  }
  return vertices;
}

/** Returns the vertices of each subpath. */
export function parsePolylines(path) {
  return (path.match(/M[^M]*/g) ?? []).map(parseVertices);
}
