import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { createStateParser } from '../../storage/stateSchemas';
import { SimulationStore } from '../../stores/SimulationStore';
import { capacitor } from '.';
import { computeSlowdown, EMPTY_CAPACITOR, getFlowState, getLiveSample, getReferenceSegment } from './model';
import { modelSchema } from './modelSchema';
import { PARAMETERS } from './parameters';
import { computePeaks, createTrace, getRecording, sampleGraphs } from './trace';

const anyParameters = createParametersArbitrary(PARAMETERS);
/** Sets of parameter changes, each followed by up to 3 s of playback. */
const anyHistory = fc.array(fc.tuple(anyParameters, fc.integer({ min: 0, max: 3000 })), { maxLength: 6 });

function setParameters(store, parameters) {
  Object.entries(parameters).forEach(([key, value]) => store.setParameter(key, value));
}

function createStore(parameters = {}) {
  const store = new SimulationStore(capacitor);
  setParameters(store, parameters);
  return store;
}

function createFullStore(parameters) {
  const store = createStore(parameters);
  store.advanceFrame(100);
  return store;
}

function replayHistory(history) {
  const store = createStore();
  for (const [parameters, milliseconds] of history) {
    setParameters(store, parameters);
    store.advanceFrame(milliseconds / 1000);
  }
  return store;
}

function runFrames(store, seconds, frameRate) {
  for (let frame = 0; frame < Math.round(seconds * frameRate); frame++) {
    store.advanceFrame(1 / frameRate);
  }
}

/** Moves the battery's slider back and forth, with a change in every frame. */
function dragSourceVoltage(store, seconds, frameRate) {
  store.beginGesture();
  for (let frame = 1; frame <= seconds * frameRate; frame++) {
    store.advanceFrame(1 / frameRate);
    store.setParameter('sourceVoltage', 6.5 + 5.5 * Math.sin((2 * frame) / frameRate));
  }
  store.endGesture();
}

function getTrace(store, axisSeconds) {
  return createTrace(getRecording(store, axisSeconds), axisSeconds);
}

describe('the circuit', () => {
  test('opens empty, with the current V₀/R', () => {
    expect(getLiveSample(createStore())).toMatchObject({ seconds: 0, charge: 0, current: 5 / 10e3 });
  });

  test('10 kΩ, 100 µF and 10 V, toggled at 1 s, give 6.32 V and −632 µA', () => {
    const store = createStore({ sourceVoltage: 10 });
    store.advanceFrame(1);

    store.setParameter('chargingMode', 'discharge');

    expect(getLiveSample(store).voltage).toBeCloseTo(6.32, 2);
    expect(getLiveSample(store).current).toBeCloseTo(-632e-6, 6);
  });

  test('a toggle restarts t', () => {
    const store = createFullStore({});

    store.setParameter('chargingMode', 'discharge');

    expect(getLiveSample(store).seconds).toBe(0);
  });

  test('doubling C when full at 10 V keeps 1 mC and halves V', () => {
    const store = createFullStore({ sourceVoltage: 10 });

    store.setParameter('capacitance', 200e-6);

    expect(getLiveSample(store).charge).toBeCloseTo(1e-3, 12);
    expect(getLiveSample(store).voltage).toBeCloseTo(5, 9);
  });

  test('V recovers with the new τ after C is doubled', () => {
    const store = createFullStore({ sourceVoltage: 10 });
    store.setParameter('capacitance', 200e-6);

    store.advanceFrame(2);

    expect(getLiveSample(store).voltage).toBeCloseTo(10 - 5 / Math.E, 9);
  });

  test('the current flows back into a battery that is weaker than the capacitor', () => {
    const store = createFullStore({ sourceVoltage: 10 });

    store.setParameter('sourceVoltage', 4);

    expect(getLiveSample(store).current).toBeCloseTo(-600e-6, 9);
    expect(getFlowState(store)).toBe('backflow');
  });

  test.each([20, 60, 120])('22 kΩ, 100 µF and 10 V give 6.32 V after 2.2 s at %d fps', (frameRate) => {
    const store = createStore({ resistance: 22e3, sourceVoltage: 10 });

    runFrames(store, 2.2, frameRate);

    expect(getLiveSample(store).voltage).toBeCloseTo(10 * (1 - 1 / Math.E), 9);
  });

  test('8 µF through 1.25 kΩ has 5% left at 30 ms', () => {
    const store = createFullStore({ resistance: 1.25e3, capacitance: 8e-6, sourceVoltage: 10 });
    store.setParameter('chargingMode', 'discharge');

    store.advanceFrame(0.03 * computeSlowdown(store.parameters));

    expect(getLiveSample(store).seconds).toBeCloseTo(0.03, 9);
    expect(getLiveSample(store).voltage / 10).toBeCloseTo(0.05, 3);
  });

  test('1000 µF through 1.2 kΩ is 99% full at 5.5 s', () => {
    const store = createStore({ resistance: 1.2e3, capacitance: 1000e-6 });

    store.advanceFrame(5.5);

    expect(getLiveSample(store).voltage / 5).toBeCloseTo(0.99, 3);
  });

  test('a settled current is exactly 0', () => {
    const store = createStore({ sourceVoltage: 11.3, capacitance: 47e-6 });

    store.advanceFrame(600);

    expect(getLiveSample(store).current).toBe(0);
  });

  test('no toggle or parameter change alters the charge', () => {
    fc.assert(
      fc.property(anyHistory, anyParameters, (history, parameters) => {
        const store = replayHistory(history);
        const { charge } = getLiveSample(store);

        setParameters(store, parameters);

        expect(getLiveSample(store).charge).toBe(charge);
      }),
    );
  });

  test('no slider change alters t', () => {
    fc.assert(
      fc.property(anyHistory, anyParameters, (history, parameters) => {
        const store = replayHistory(history);
        const { seconds } = getLiveSample(store);

        setParameters(store, { ...parameters, chargingMode: store.parameters.chargingMode });

        expect(getLiveSample(store).seconds).toBe(seconds);
      }),
    );
  });

  test('the voltages around the loop add up to the applied voltage', () => {
    fc.assert(
      fc.property(anyHistory, (history) => {
        const store = replayHistory(history);
        const { resistance, capacitance, sourceVoltage, chargingMode } = store.parameters;
        const { current, charge } = getLiveSample(store);

        expect(current * resistance + charge / capacitance).toBeCloseTo(
          chargingMode === 'charge' ? sourceVoltage : 0,
          6,
        );
      }),
    );
  });

  test('the particles travel equally far at any frame rate', () => {
    fc.assert(
      fc.property(anyParameters, (parameters) => {
        const [slowStore, fastStore] = [createStore(parameters), createStore(parameters)];

        runFrames(slowStore, 0.5, 20);
        runFrames(fastStore, 0.5, 120);

        expect(slowStore.model.currentIntegral).toBeCloseTo(fastStore.model.currentIntegral, 12);
      }),
    );
  });
});

describe('slow motion', () => {
  test('a τ of 0.2 s or more plays in real time', () => {
    expect(computeSlowdown(createStore({ resistance: 2e3 }).parameters)).toBe(1);
  });

  test('a shorter τ always fills further in the same playback time', () => {
    const voltages = [400e-6, 200e-6, 150e-6, 50e-6, 10e-6, 1e-6].map((capacitance) => {
      const store = createStore({ resistance: 1e3, capacitance });
      store.advanceFrame(0.1);
      return getLiveSample(store).voltage;
    });

    voltages.slice(1).forEach((voltage, index) => expect(voltage).toBeGreaterThan(voltages[index]));
  });

  test('a τ of 1 ms is under half full after three frames', () => {
    const store = createStore({ resistance: 1e3, capacitance: 1e-6 });

    runFrames(store, 0.05, 60);

    expect(getLiveSample(store).voltage).toBeLessThan(2.5);
  });
});

describe('the recorded trace', () => {
  function createBentStore() {
    const store = createStore({ sourceVoltage: 10 });
    store.advanceFrame(1);
    store.setParameter('resistance', 20e3);
    store.advanceFrame(2);
    return store;
  }

  test('keeps the curve from before a parameter change', () => {
    expect(sampleGraphs(createBentStore(), 0.5).voltage).toBeCloseTo(10 * (1 - Math.exp(-0.5)), 9);
  });

  test('shows the step of the current at a parameter change', () => {
    const currents = getTrace(createBentStore(), 5)
      .filter(({ seconds }) => seconds === 1)
      .map(({ current }) => Math.round(current * 1e6));

    expect(currents).toEqual([368, 184]);
  });

  test('is continued by the curve of the present parameters from the toggle', () => {
    expect(sampleGraphs(createBentStore(), 4).voltage).toBeCloseTo(10 * (1 - Math.exp(-2)), 9);
  });

  test('ends at the right edge once t has passed it', () => {
    expect(getTrace(createFullStore({}), 5).at(-1).seconds).toBe(5);
  });

  test('is cleared by a toggle', () => {
    const store = createBentStore();

    store.setParameter('chargingMode', 'discharge');

    expect(getTrace(store, 5)).toHaveLength(1);
  });

  test('has no step in Q after a long drag', () => {
    const store = createStore();
    dragSourceVoltage(store, 5, 60);
    const samples = getTrace(store, 5);

    const steps = samples.filter(
      ({ seconds, charge }, index) =>
        seconds === samples[index - 1]?.seconds && charge !== samples[index - 1].charge,
    );

    expect(steps).toEqual([]);
  });

  test('keeps the starting charge of the faint curve through a long drag', () => {
    const store = createStore();

    dragSourceVoltage(store, 5, 60);

    expect(getReferenceSegment(store).startCharge).toBe(0);
  });

  test('fits the axes after any history', () => {
    fc.assert(
      fc.property(anyHistory, fc.constantFrom(0.005, 5, 500), (history, axisSeconds) => {
        const store = replayHistory(history);
        const peaks = computePeaks(store, axisSeconds);

        const overflows = getTrace(store, axisSeconds).filter(
          (sample) => !Object.keys(peaks).every((quantity) => Math.abs(sample[quantity]) <= peaks[quantity]),
        );

        expect(overflows).toEqual([]);
      }),
    );
  });
});

describe('the saved state', () => {
  test('is under 6 KB after a drag of 10 minutes', () => {
    const store = createStore();

    dragSourceVoltage(store, 600, 20);

    expect(JSON.stringify(store.captureState()).length).toBeLessThan(6000);
  });

  test('restores the charge and the time exactly', () => {
    const parseState = createStateParser([capacitor]);
    fc.assert(
      fc.property(anyHistory, (history) => {
        const [savedStore, restoredStore] = [replayHistory(history), createStore()];

        restoredStore.loadState(
          parseState('capacitor', JSON.parse(JSON.stringify(savedStore.captureState()))),
        );

        expect(getLiveSample(restoredStore)).toEqual(getLiveSample(savedStore));
      }),
    );
  });

  test('is valid after segments were absorbed', () => {
    const store = createStore();

    dragSourceVoltage(store, 5, 60);

    expect(modelSchema.safeParse(store.model).success).toBe(true);
  });

  test.each([
    ['a negative charge', { segmentStartCharge: -1e-6 }],
    ['more charge than any setting stores', { segmentStartCharge: 1 }],
    ['a history that does not start at 0', { segmentStartSeconds: 1, secondsSinceToggle: 2 }],
    [
      'a segment that starts in the future',
      { segmentStartSeconds: 900, pastSegments: [getReferenceSegment(createStore())] },
    ],
  ])('is rejected with %s', (_, fields) => {
    expect(modelSchema.safeParse({ ...EMPTY_CAPACITOR, ...fields }).success).toBe(false);
  });
});
