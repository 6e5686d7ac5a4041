/** Reads coordinates back from SVG path text. */

/** Returns the point of each absolute `M` and `L` command. */
export function parseVertices(path) {
  return Array.from(path.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Returns the vertices of each subpath. */
export function parsePolylines(path) {
  return (path.match(/M[^M]*/g) ?? []).map(parseVertices);
}
