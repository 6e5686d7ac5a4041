import fc from 'fast-check';
import { computeStreakLength, PARTICLE_SPACING, ParticleFlow } from './particleFlow';

/** Returns the apparent motion: the step to the nearest particle. */
function measureApparentStep(trueStep) {
  const displacement = new ParticleFlow(0).advanceTo(trueStep);
  return displacement - PARTICLE_SPACING * Math.round(displacement / PARTICLE_SPACING);
}

test('a short step is shown exactly', () => {
  expect(measureApparentStep(3)).toBeCloseTo(3);
});

test('no step appears to stop or reverse', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e5 }), fc.constantFrom(1, -1), (distance, direction) => {
      expect(Math.sign(measureApparentStep((direction * distance) / 10))).toBe(direction);
    }),
  );
});

test('particles are streaks wherever a step at 30 fps would exceed half their spacing', () => {
  expect(computeStreakLength((30 * PARTICLE_SPACING) / 2)).toBeGreaterThan(0);
});

test('a faster flow has longer streaks', () => {
  expect(computeStreakLength(9600)).toBeGreaterThan(computeStreakLength(4800));
});
