import fc from 'fast-check';
import {
  AXIS_LENGTH,
  CANVAS_SIZE,
  ELECTRIC_DIRECTION,
  MAGNETIC_DIRECTION,
  projectPoint,
  PROPAGATION_DIRECTION,
} from './projection';
import {
  createCrestMarkerPath,
  createEnergyPaths,
  createFieldArrowsPath,
  createFieldLobesPath,
  createMeanEnergyPaths,
  createWavefrontsPath,
} from './wavePaths';

const FIELDS = [
  ['E', ELECTRIC_DIRECTION],
  ['B', MAGNETIC_DIRECTION],
];
const anyWaveform = fc.record({
  wavelength: fc.double({ min: 0.2, max: 2, noNaN: true }),
  amplitude: fc.double({ min: 0.1, max: 1, noNaN: true }),
  cycleCount: fc.integer({ min: 0, max: 12000 }).map((index) => index / 1000),
});

/** Returns each command of `path` with its absolute points, starting from the current point. */
function parsePath(path) {
  let current = { x: 0, y: 0 };
  return Array.from(path.matchAll(/([A-Za-z])([^A-Za-z]+)/g), ([, command, operands]) => {
    const numbers = operands.split(' ').map(Number);
    const points = [current];
    for (let index = 0; index < numbers.length; index += 2) {
      const base = /[ML]/.test(command) ? { x: 0, y: 0 } : points[command === 'c' ? 0 : points.length - 1];
      points.push({ x: base.x + numbers[index], y: base.y + numbers[index + 1] });
    }
    current = points.at(-1);
    return { command, points };
  });
}

function sampleCurves(path) {
  const curves = parsePath(path).filter(({ command }) => command === 'c');
  return curves.flatMap(({ points }) =>
    [0, 0.25, 0.5, 0.75, 1].map((t) => {
      const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
      const [x, y] = ['x', 'y'].map((key) =>
        points.reduce((sum, point, index) => sum + weights[index] * point[key], 0),
      );
      return { x, y };
    }),
  );
}

function computeDeterminant(first, second) {
  return first.x * second.y - first.y * second.x;
}

/** Returns the model's x and the field value of a canvas point in the plane of `direction`. */
function invertProjection({ x, y }, direction) {
  const offset = { x: x - projectPoint(0).x, y: y - projectPoint(0).y };
  const determinant = computeDeterminant(PROPAGATION_DIRECTION, direction);
  return {
    position: computeDeterminant(offset, direction) / determinant,
    value: computeDeterminant(PROPAGATION_DIRECTION, offset) / determinant,
  };
}

function createWholeFieldPath(createPath, waveform, direction) {
  return createPath(waveform, direction, 1) + createPath(waveform, direction, -1);
}

function computeCosine({ wavelength, amplitude, cycleCount }, position) {
  return amplitude * Math.cos(2 * Math.PI * (position / wavelength - cycleCount));
}

/** Returns the distance from a drawn point to the exact curve, to first order, in canvas units. */
function computeCurveError(waveform, point, direction) {
  const { position, value } = invertProjection(point, direction);
  const slope = (computeCosine(waveform, position + 1e-6) - computeCosine(waveform, position)) / 1e-6;
  const tangent = {
    x: PROPAGATION_DIRECTION.x + slope * direction.x,
    y: PROPAGATION_DIRECTION.y + slope * direction.y,
  };
  const valueError = value - computeCosine(waveform, position);
  return Math.abs(valueError * computeDeterminant(tangent, direction)) / Math.hypot(tangent.x, tangent.y);
}

function getSubpathStartPositions(path) {
  const moves = parsePath(path).filter(({ command }) => command === 'M');
  return moves.map(({ points }) => invertProjection(points[1], ELECTRIC_DIRECTION).position);
}

test('the view is right-handed, with positive E and positive B on the side that is drawn in front', () => {
  // With x = y × z, the axes y = z × x and z = x × y have depths toward the viewer that are determinants of
  // the drawn axes, taken with the screen's y up.
  const [x, y, z] = [PROPAGATION_DIRECTION, ELECTRIC_DIRECTION, MAGNETIC_DIRECTION].map((axis) => ({
    x: axis.x,
    y: -axis.y,
  }));

  const depthSigns = [computeDeterminant(z, x), computeDeterminant(x, y)].map(Math.sign);

  expect({ rightward: x.x > 0, upward: y.y > 0, depthSigns }).toEqual({
    rightward: true,
    upward: true,
    depthSigns: [1, 1],
  });
});

describe.each(FIELDS)('the %s field', (_, direction) => {
  test('is drawn within one canvas unit of A cos(kx − ωt), so both fields are in phase', () => {
    fc.assert(
      fc.property(anyWaveform, (waveform) =>
        sampleCurves(createWholeFieldPath(createFieldLobesPath, waveform, direction)).every(
          (point) => computeCurveError(waveform, point, direction) < 1,
        ),
      ),
      { examples: [[{ wavelength: 0.2, amplitude: 1, cycleCount: 0.1 }]] },
    );
  });

  test('covers the axis from end to end', () => {
    fc.assert(
      fc.property(anyWaveform, (waveform) => {
        const curves = parsePath(createWholeFieldPath(createFieldLobesPath, waveform, direction)).filter(
          ({ command }) => command === 'c',
        );
        const lengths = curves.map(
          ({ points }) =>
            invertProjection(points[3], direction).position - invertProjection(points[0], direction).position,
        );

        expect(lengths.reduce((sum, length) => sum + length)).toBeCloseTo(AXIS_LENGTH, 1);
      }),
    );
  });

  test('stays on the canvas', () => {
    fc.assert(
      fc.property(anyWaveform, (waveform) =>
        sampleCurves(createWholeFieldPath(createFieldLobesPath, waveform, direction)).every(
          ({ x, y }) => x > 0 && x < CANVAS_SIZE.width && y > 0 && y < CANVAS_SIZE.height,
        ),
      ),
    );
  });

  test('has arrows that run from the axis to the curve', () => {
    const waveform = { wavelength: 1.3, amplitude: 0.9, cycleCount: 0.4 };
    const commands = parsePath(createWholeFieldPath(createFieldArrowsPath, waveform, direction));
    const shafts = commands.filter((_, index) => commands[index - 1]?.command === 'M');

    expect(shafts.length).toBeGreaterThan(20);
    for (const { points } of shafts) {
      const [tail, tip] = points.map((point) => invertProjection(point, direction));
      expect(tail.value).toBeCloseTo(0, 2);
      expect(tip.value).toBeCloseTo(computeCosine(waveform, tail.position), 1);
    }
  });

  test.each([1, -1])('has arrowheads that point away from the axis on side %d', (sign) => {
    const commands = parsePath(
      createFieldArrowsPath({ wavelength: 1, amplitude: 1, cycleCount: 0 }, direction, sign),
    );
    const heads = commands.filter((_, index) => commands[index - 1]?.command === 'm');

    const projections = heads.map(
      ({ points: [barb, tip] }) => (tip.x - barb.x) * direction.x + (tip.y - barb.y) * direction.y,
    );

    expect(new Set(projections.map(Math.sign))).toEqual(new Set([sign]));
  });
});

describe('the Poynting vector', () => {
  const waveform = { wavelength: 1, amplitude: 1, cycleCount: 0.1 };

  function measurePeakThickness(points) {
    return Math.max(...points.map((point) => invertProjection(point, ELECTRIC_DIRECTION).value));
  }

  test('is drawn in proportion to the square of the field', () => {
    const peakThickness = measurePeakThickness(sampleCurves(createEnergyPaths(waveform).beam));
    const weakerWaveform = { ...waveform, amplitude: 0.7 };

    for (const point of sampleCurves(createEnergyPaths(weakerWaveform).beam)) {
      const { position, value } = invertProjection(point, ELECTRIC_DIRECTION);
      expect(Math.abs(value) / peakThickness).toBeCloseTo(computeCosine(weakerWaveform, position) ** 2, 1);
    }
  });

  test('has an arrowhead at every crest and trough', () => {
    const positions = getSubpathStartPositions(createEnergyPaths(waveform).arrowheads).sort();

    expect(positions).toEqual([0.1, 0.6, 1.1, 1.6, 2.1].map((position) => expect.closeTo(position, 2)));
  });

  test('points along +x at crests and troughs alike', () => {
    const heads = parsePath(createEnergyPaths(waveform).arrowheads).filter(({ command }) => command === 'l');

    expect(
      heads.map(({ points: [firstBarb, tip, secondBarb] }) => tip.x > Math.max(firstBarb.x, secondBarb.x)),
    ).toEqual(Array(5).fill(true));
  });

  test('has a mean of half its peak', () => {
    const corners = parsePath(createMeanEnergyPaths(waveform).beam).map(({ points }) => points[1]);

    const ratio =
      measurePeakThickness(corners) / measurePeakThickness(sampleCurves(createEnergyPaths(waveform).beam));

    expect(ratio).toBeCloseTo(0.5, 1);
  });
});

test('the wavefronts are one wavelength apart', () => {
  const [first, second] = getSubpathStartPositions(
    createWavefrontsPath({ wavelength: 0.7, amplitude: 1, cycleCount: 0.3 }),
  );

  expect(second - first).toBeCloseTo(0.7, 2);
});

test('the crest marker reaches the tip of E', () => {
  const [, { points }] = parsePath(createCrestMarkerPath(1.2, 0.5));

  expect(invertProjection(points[1], ELECTRIC_DIRECTION)).toEqual({
    position: expect.closeTo(1.2, 2),
    value: expect.closeTo(0.5, 2),
  });
});

test('all layers together stay under 12 KB of path text at any phase of the shortest wavelength', () => {
  for (let cycleCount = 0; cycleCount < 1; cycleCount += 0.05) {
    const waveform = { wavelength: 0.2, amplitude: 1, cycleCount };
    const fieldPaths = FIELDS.flatMap(([, direction]) =>
      [createFieldLobesPath, createFieldArrowsPath].map((createPath) =>
        createWholeFieldPath(createPath, waveform, direction),
      ),
    );
    const paths = [...fieldPaths, ...Object.values(createEnergyPaths(waveform)), createCrestMarkerPath(1, 1)];

    expect(paths.join('').length).toBeLessThan(12000);
  }
});
