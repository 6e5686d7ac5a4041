import { computeScreenLayout } from './screenLayout';

function layOutSquareCanvas(width, height) {
  return computeScreenLayout({
    frame: { width, height },
    insets: { top: 0, bottom: 0, left: 0, right: 0 },
    canvasSize: { width: 400, height: 400 },
    isPresenting: false,
    pinnedHeight: 0,
  });
}

test('a tall phone gives the canvas its full width', () => {
  expect(layOutSquareCanvas(390, 844).canvasRegion).toEqual({ width: 390, height: 390 });
});

test('a short phone gives the canvas half its height', () => {
  expect(layOutSquareCanvas(320, 568).canvasRegion).toEqual({ width: 320, height: 284 });
});

test.each([
  [844, 390],
  [568, 320],
  [1180, 820],
  [820, 1180],
])('the panel is beside the canvas at %d × %d', (width, height) => {
  expect(layOutSquareCanvas(width, height).isWide).toBe(true);
});
