import { runInAction } from 'mobx';
import { TextSampler } from './TextSampler';

const TILE_INDICES = [0, 1, 2, 3, 4, 5, 6];
const createState = (elapsedSeconds) => ({ parameters: {}, model: {}, elapsedSeconds });

/** Returns, for each frame, the time that each kind of text shows. */
function recordFrames({ frameCount, frameRate = 60, isDragged = false }) {
  const sampler = new TextSampler(createState(0));
  return Array.from({ length: frameCount }, (_, index) => {
    runInAction(() => sampler.advanceFrame(createState((index + 1) / frameRate), 1 / frameRate, isDragged));
    return {
      formula: sampler.formula.elapsedSeconds,
      labels: sampler.labels.elapsedSeconds,
      speech: sampler.speech.elapsedSeconds,
      tiles: TILE_INDICES.map((tileIndex) => sampler.getReadoutState(tileIndex).elapsedSeconds),
    };
  });
}

function countChanges(values) {
  return values.filter((value, index) => value !== (values[index - 1] ?? 0)).length;
}

test.each([false, true])('visible text changes ten times a second (dragged: %s)', (isDragged) => {
  // The last stage of the tenth sample is five frames after it.
  const frames = recordFrames({ frameCount: 65, isDragged });
  const series = [
    frames.map(({ formula }) => formula),
    frames.map(({ labels }) => labels),
    ...TILE_INDICES.map((index) => frames.map(({ tiles }) => tiles[index])),
  ];

  expect(series.map(countChanges)).toEqual(series.map(() => 10));
});

test('without a drag, all visible text always shows the same instant', () => {
  const frames = recordFrames({ frameCount: 60 });

  expect(
    frames.filter(({ formula, labels, tiles }) => new Set([formula, labels, ...tiles]).size > 1),
  ).toEqual([]);
});

test('a frame of a drag changes at most two of seven readouts', () => {
  const frames = recordFrames({ frameCount: 60, isDragged: true });

  const changedCounts = frames
    .slice(1)
    .map(
      ({ tiles }, index) => tiles.filter((time, tileIndex) => time !== frames[index].tiles[tileIndex]).length,
    );

  expect(Math.max(...changedCounts)).toBe(2);
});

test('speech does not change during a drag', () => {
  expect(recordFrames({ frameCount: 60, isDragged: true }).at(-1).speech).toBe(0);
});

test('at 20 frames a second, no text is older than 0.6 s during a drag', () => {
  const { formula, labels, tiles } = recordFrames({
    frameCount: 40,
    frameRate: 20,
    isDragged: true,
  }).at(-1);

  expect(Math.min(formula, labels, ...tiles)).toBeGreaterThan(2 - 0.6);
});
