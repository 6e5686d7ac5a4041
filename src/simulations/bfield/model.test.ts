import fc from 'fast-check';
import { getExampleState } from '../../../test/support/simulationFixtures';
import { bfield } from '.';
import { computeCompassReading } from './model';

const CENTER = { x: 0.5, y: 0.5 };
const ANGLES = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);

/** Returns B in µT along the axis of a magnet at the center, 0.1 m from it and `polarAngle` from that axis. */
function computeAxialField(angle, polarAngle, strength = 1) {
  const position = { x: 0.5 + Math.cos(angle + polarAngle) / 3, y: 0.5 + Math.sin(angle + polarAngle) / 3 };
  const reading = computeCompassReading([{ ...CENTER, angle, strength }], position);
  return 1e6 * reading.fluxDensity * Math.cos(reading.angle - angle);
}

test('0.1 m along the axis of a magnet at any angle, B is 200 µT', () => {
  fc.assert(fc.property(ANGLES, (angle) => expect(computeAxialField(angle, 0)).toBeCloseTo(200, 3)));
});

test('0.1 m beside a magnet at any angle, B is 100 µT, reversed', () => {
  fc.assert(
    fc.property(ANGLES, (angle) => expect(computeAxialField(angle, Math.PI / 2)).toBeCloseTo(-100, 3)),
  );
});

test('twice the strength doubles the field', () => {
  expect(computeAxialField(0, 0, 2)).toBeCloseTo(400, 3);
});

test('midway between like poles, the field is zero and has no direction', () => {
  const { sources } = getExampleState(bfield, 'repelling').model;

  expect(computeCompassReading(sources, CENTER)).toEqual({ fluxDensity: 0, angle: undefined });
});

test('the Halbach array is several times as strong above as below', () => {
  const { sources } = getExampleState(bfield, 'halbachArray').model;

  const [above, below] = [0.7, 0.3].map((y) => computeCompassReading(sources, { x: 0.5, y }).fluxDensity);

  expect(above / below).toBeGreaterThan(3);
});
