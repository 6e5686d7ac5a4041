import fc from 'fast-check';
import { wrapToPeriod } from '../../physics/scalars';
import { computeTimeScale, DisplayedPhase } from './displayedPhase';

/** Returns the apparent step in each of 50 frames, in cycles from −0.5 to 0.5. */
function measureApparentSteps({ rate, framesPerSecond, wavelength = 1 }) {
  const phase = new DisplayedPhase(0);
  const cycleCounts = Array.from({ length: 51 }, (_, frame) =>
    phase.advanceTo((rate * frame) / framesPerSecond, computeTimeScale(rate), wavelength),
  );
  return cycleCounts
    .slice(1)
    .map((cycleCount, index) => wrapToPeriod(cycleCount - cycleCounts[index] + 0.5, 1) - 0.5);
}

test.each([20, 30, 60])('5 Hz at 1× speed is shown at its true rate at %d fps', (framesPerSecond) => {
  for (const step of measureApparentSteps({ rate: 5, framesPerSecond })) {
    expect(step).toBeCloseTo(5 / framesPerSecond, 9);
  }
});

test('the wave never appears to stop or reverse, up to 5 Hz at 4× speed and down to 4 fps', () => {
  const conditions = fc.record({
    rate: fc.double({ min: 0.025, max: 20, noNaN: true }),
    framesPerSecond: fc.integer({ min: 4, max: 120 }),
    wavelength: fc.double({ min: 0.2, max: 2, noNaN: true }),
  });

  fc.assert(
    fc.property(conditions, (condition) => measureApparentSteps(condition).every((step) => step > 0)),
    { examples: [[{ rate: 20, framesPerSecond: 30, wavelength: 0.2 }]] },
  );
});

test('a higher rate looks faster also where it is scaled', () => {
  const steps = [5, 8, 12, 16, 20].map((rate) => measureApparentSteps({ rate, framesPerSecond: 20 })[0]);

  expect(steps.slice(1).filter((step, index) => step <= steps[index])).toEqual([]);
});

test('rendering the same model again does not move the wave', () => {
  const phase = new DisplayedPhase(0);
  const cycleCount = phase.advanceTo(0.9, 1, 1);

  expect(phase.advanceTo(0.9, 0.5, 1)).toBeCloseTo(cycleCount, 12);
});

test('a loaded model is shown at its own phase', () => {
  expect(new DisplayedPhase(1234.56).advanceTo(1234.56, 1, 0.7) % 1).toBeCloseTo(0.56, 9);
});
