import { render, screen } from '@testing-library/react-native';
import { SettledChart, CHART_PADDING } from './SettledChart';

test('chart-kit draws a curve across exactly the requested bounds', async () => {
  const bounds = { x: 40, y: 10, width: 200, height: 100 };

  await render(
    <SettledChart bounds={bounds} gridLineYs={[]} curves={[{ color: 'current', screenYs: [110, 10] }]} />,
  );

  const [curve] = screen.container.queryAll(({ type }) => type === 'RNSVGPath');
  const { left, top } = CHART_PADDING;
  expect(curve.props.d.match(/[\d.]+/g).map(Number)).toEqual([left, top + 100, left + 200, top]);
});
