import { ParticleBudget } from './ParticleBudget';

function recordFrames(budget, frameCount, frameMs) {
  for (let frame = 0; frame < frameCount; frame++) {
    budget.recordFrame(frameMs / 1000);
  }
  return budget;
}

test('keeps 200 particles at 23 ms a frame', () => {
  expect(recordFrames(new ParticleBudget(), 100, 23).count).toBe(200);
});

test('drops below 200 particles at 25 ms a frame', () => {
  expect(recordFrames(new ParticleBudget(), 20, 25).count).toBeLessThan(200);
});

test('recovers once frames are fast again', () => {
  const budget = recordFrames(new ParticleBudget(), 200, 40);

  expect(recordFrames(budget, 600, 16.7).count).toBe(200);
});
