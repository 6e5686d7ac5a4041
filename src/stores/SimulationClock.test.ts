import { FakeFrameScheduler } from '../../test/support/FakeFrameScheduler';
import { SimulationClock } from './SimulationClock';

function startClock() {
  const scheduler = new FakeFrameScheduler();
  const deltas = [];
  const clock = new SimulationClock(scheduler, (deltaSeconds) => deltas.push(deltaSeconds));
  clock.start();
  scheduler.runFrame(0);
  deltas.length = 0;
  return { scheduler, clock, deltas };
}

function runOneSecond(refreshRate) {
  const { scheduler, deltas } = startClock();
  for (let frame = 0; frame < refreshRate; frame++) {
    scheduler.runFrame(1000 / refreshRate);
  }
  return deltas;
}

test.each([20, 60, 90, 120])('reports one second in one second at %d Hz', (refreshRate) => {
  expect(runOneSecond(refreshRate).reduce((sum, delta) => sum + delta)).toBeCloseTo(1);
});

test.each([60, 90, 120, 144])('draws 60 frames a second at %d Hz', (refreshRate) => {
  expect(runOneSecond(refreshRate)).toHaveLength(60);
});

test('does not report the time during which it was stopped', () => {
  const { scheduler, clock, deltas } = startClock();
  clock.stop();
  scheduler.runFrame(60_000);

  clock.start();
  scheduler.runFrame(20);
  scheduler.runFrame(20);

  expect(deltas).toEqual([0, 0.02]);
});

test('shortens a stall to a quarter of a second', () => {
  const { scheduler, deltas } = startClock();

  scheduler.runFrame(5000);

  expect(deltas).toEqual([0.25]);
});
