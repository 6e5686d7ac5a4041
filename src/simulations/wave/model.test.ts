import fc from 'fast-check';
import { createParametersArbitrary, createStore } from '../../../test/support/simulationFixtures';
import { wave } from '.';
import { advanceWave, computeField, computeIntensity, computePeriod, computeWaveSpeed } from './model';
import { PARAMETERS } from './parameters';

const anyParameters = createParametersArbitrary(PARAMETERS);
const anyPosition = fc.double({ min: 0, max: 2, noNaN: true });

test('a wavelength of 1.5 at 4 Hz travels at 6 units per second', () => {
  expect(computeWaveSpeed({ wavelength: 1.5, frequency: 4 })).toBe(6);
});

test('the period at 4 Hz is 0.25 s', () => {
  expect(computePeriod({ frequency: 4 })).toBe(0.25);
});

test('three times the amplitude gives nine times the intensity', () => {
  expect(computeIntensity({ amplitude: 0.9 }) / computeIntensity({ amplitude: 0.3 })).toBeCloseTo(9);
});

test('the whole pattern moves along +x at λf', () => {
  fc.assert(
    fc.property(anyParameters, anyPosition, (parameters, position) => {
      const [seconds, initialModel] = [0.37, { cycleCount: 0.1 }];
      const distance = parameters.wavelength * parameters.frequency * seconds;

      const model = advanceWave(initialModel, parameters, seconds);

      expect(computeField({ ...parameters, ...model }, position + distance)).toBeCloseTo(
        computeField({ ...parameters, ...initialModel }, position),
        9,
      );
    }),
  );
});

test.each([20, 60, 120])('2 s at 1.3 Hz is 2.6 cycles at %d fps', (framesPerSecond) => {
  let model = { cycleCount: 0 };

  for (let frame = 0; frame < 2 * framesPerSecond; frame++) {
    model = advanceWave(model, { frequency: 1.3 }, 1 / framesPerSecond);
  }

  expect(model.cycleCount).toBeCloseTo(2.6, 9);
});

test('a frequency change keeps the phase that has accumulated', () => {
  const model = advanceWave({ cycleCount: 0 }, { frequency: 1 }, 100.25);

  expect(advanceWave(model, { frequency: 3.7 }, 0.1).cycleCount).toBeCloseTo(100.62, 9);
});

test('the wavelength and the frequency are independent by default', () => {
  expect(createStore(wave, { frequency: 3 }).parameters.wavelength).toBe(1);
});

describe('in a vacuum', () => {
  test('switching it on keeps the wavelength, so the picture does not jump', () => {
    const { parameters } = createStore(wave, { wavelength: 0.4, frequency: 0.1, isVacuum: true });

    expect(parameters).toMatchObject({ wavelength: 0.4, frequency: 2.5 });
  });

  test('a wavelength of 0.2 gives 5 Hz', () => {
    expect(createStore(wave, { isVacuum: true, wavelength: 0.2 }).parameters.frequency).toBe(5);
  });

  test('4 Hz gives a wavelength of 0.25', () => {
    expect(createStore(wave, { isVacuum: true, frequency: 4 }).parameters.wavelength).toBe(0.25);
  });

  test('the frequency stops at 0.5 Hz, where the wavelength is at its maximum', () => {
    const { parameters } = createStore(wave, { isVacuum: true, frequency: 0.1 });

    expect(parameters).toMatchObject({ wavelength: 2, frequency: 0.5 });
  });

  describe('after any edit', () => {
    const editedParameters = fc
      .tuple(anyParameters, anyParameters, fc.constantFrom('wavelength', 'frequency', 'amplitude'))
      .map(([initialParameters, nextParameters, key]) => {
        const store = createStore(wave, { ...initialParameters, isVacuum: true });
        store.setParameter(key, nextParameters[key]);
        return store.parameters;
      });

    test('λf is 1', () => {
      fc.assert(
        fc.property(
          editedParameters,
          ({ wavelength, frequency }) => Math.abs(wavelength * frequency - 1) < 1e-12,
        ),
      );
    });

    test('both values are in range', () => {
      fc.assert(
        fc.property(
          editedParameters,
          ({ wavelength, frequency }) =>
            wavelength >= 0.2 && wavelength <= 2 && frequency >= 0.1 && frequency <= 5,
        ),
      );
    });
  });
});
