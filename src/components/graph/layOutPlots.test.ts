import { createAxis } from './axes';
import { layOutPlots } from './layOutPlots';

const AXIS = createAxis({ maximum: 10, unit: 'V' });
const FONT_SIZE = 20;

function layOutTwoPanes(availableHeight) {
  const panes = [120, 60].map((height) => ({ yAxis: AXIS, height }));
  return layOutPlots({ xAxis: AXIS, panes, width: 300, fontSize: FONT_SIZE, availableHeight });
}

test('panes have their preferred heights when no height is given', () => {
  expect(layOutTwoPanes(undefined).plots.map(({ bounds }) => bounds.height)).toEqual([120, 60]);
});

test.each([260, 500])('the panes and the time labels below them fill %d pt', (availableHeight) => {
  const { bounds } = layOutTwoPanes(availableHeight).plots[1];

  const labelRoom = availableHeight - (bounds.y + bounds.height);

  expect(labelRoom).toBeGreaterThan(FONT_SIZE);
  expect(labelRoom).toBeLessThan(2 * FONT_SIZE);
});

test('too little height leaves a line of text between neighboring ticks', () => {
  const tickSpacings = layOutTwoPanes(0).plots.map(({ bounds }) => bounds.height / 2);

  expect(Math.min(...tickSpacings)).toBeGreaterThan(FONT_SIZE);
});
