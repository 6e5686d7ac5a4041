import fc from 'fast-check';
import { createContext, createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { transformer } from '.';
import { PARAMETERS } from './parameters';
import { createWaveforms } from './waveforms';

const DEFAULT_WAVEFORMS = createWaveforms(createContext(transformer).parameters);

test.each([
  ['primary', 141.42],
  ['secondary', 70.71],
])('the %s voltage peaks at %d V after 5 ms, at the defaults', (windingName, expectedPeak) => {
  expect(DEFAULT_WAVEFORMS[windingName](0.005)).toBeCloseTo(expectedPeak, 2);
});

test('the flux peaks at 4.5 mWb a quarter cycle after the voltage, at the defaults', () => {
  expect(DEFAULT_WAVEFORMS.flux(0.01)).toBeCloseTo(4.5e-3, 5);
});

test.each(['primary', 'secondary'])('the %s voltage is N·dΦ/dt', (windingName) => {
  fc.assert(
    fc.property(createParametersArbitrary(PARAMETERS), fc.nat(1000), (parameters, milliseconds) => {
      const waveforms = createWaveforms(parameters);
      const [time, halfStep] = [milliseconds / 1000, 1e-7];

      const fluxRate = (waveforms.flux(time + halfStep) - waveforms.flux(time - halfStep)) / (2 * halfStep);

      expect(parameters[`${windingName}TurnCount`] * fluxRate).toBeCloseTo(waveforms[windingName](time), 2);
    }),
  );
});
