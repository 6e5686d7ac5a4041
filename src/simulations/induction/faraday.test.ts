import { computeCurrent, computeEmf, computeFlux, getInducedPoles } from './faraday';

test.each([
  { position: 0, expectedFlux: 1e-3 },
  { position: -0.03, expectedFlux: 0.5e-3 },
  { position: 0.09, expectedFlux: 0.1e-3 },
])('the flux at $position m is $expectedFlux Wb', ({ position, expectedFlux }) => {
  expect(computeFlux(position, 'north')).toBeCloseTo(expectedFlux, 12);
});

test('a leading south pole reverses the flux', () => {
  expect(computeFlux(-0.03, 'south')).toBeCloseTo(-0.5e-3, 12);
});

test('published value: 200 turns at −2.5 mWb/s give 0.5 V', () => {
  expect(computeEmf(200, -2.5e-3)).toBeCloseTo(0.5, 12);
});

test('0.5 V drives 50 mA through the 10 Ω circuit', () => {
  expect(computeCurrent(0.5)).toBeCloseTo(0.05, 12);
});

test('a growing rightward flux induces a leftward field, which leaves by the left end', () => {
  expect(getInducedPoles(computeEmf(100, 1e-3))).toEqual({ left: 'north', right: 'south' });
});
