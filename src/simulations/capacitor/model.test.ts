import fc from 'fast-check';
import {
  anyHistory,
  anyParameters,
  createChargedStore,
  replayHistory,
} from '../../../test/support/capacitorFixtures';
import { createStore, setParameters } from '../../../test/support/simulationFixtures';
import { capacitor } from '.';
import { computeSlowdownFactor, getFlowState, getLiveSample } from './model';

function runFrames(store, seconds, frameRate) {
  for (let frame = 0; frame < Math.round(seconds * frameRate); frame++) {
    store.advanceFrame(1 / frameRate);
  }
}

describe('the circuit', () => {
  test('opens empty, with the current V₀/R', () => {
    expect(getLiveSample(createStore(capacitor))).toMatchObject({ seconds: 0, charge: 0, current: 5 / 10e3 });
  });

  test('10 kΩ, 100 µF and 10 V, toggled at 1 s, give 6.32 V and −632 µA', () => {
    const store = createStore(capacitor, { sourceVoltage: 10 });
    store.advanceFrame(1);

    store.setParameter('chargingMode', 'discharge');

    expect(getLiveSample(store).voltage).toBeCloseTo(6.32, 2);
    expect(getLiveSample(store).current).toBeCloseTo(-632e-6, 6);
  });

  test('a toggle restarts t', () => {
    const store = createChargedStore();

    store.setParameter('chargingMode', 'discharge');

    expect(getLiveSample(store).seconds).toBe(0);
  });

  test('doubling C when full at 10 V keeps 1 mC and halves V', () => {
    const store = createChargedStore({ sourceVoltage: 10 });

    store.setParameter('capacitance', 200e-6);

    expect(getLiveSample(store).charge).toBeCloseTo(1e-3, 12);
    expect(getLiveSample(store).voltage).toBeCloseTo(5, 9);
  });

  test('V recovers with the new τ after C is doubled', () => {
    const store = createChargedStore({ sourceVoltage: 10 });
    store.setParameter('capacitance', 200e-6);

    store.advanceFrame(2);

    expect(getLiveSample(store).voltage).toBeCloseTo(10 - 5 / Math.E, 9);
  });

  test('the current flows back into a battery that is weaker than the capacitor', () => {
    const store = createChargedStore({ sourceVoltage: 10 });

    store.setParameter('sourceVoltage', 4);

    expect(getLiveSample(store).current).toBeCloseTo(-600e-6, 9);
    expect(getFlowState(store)).toBe('backflow');
  });

  test.each([20, 60, 120])('22 kΩ, 100 µF and 10 V give 6.32 V after 2.2 s at %d fps', (frameRate) => {
    const store = createStore(capacitor, { resistance: 22e3, sourceVoltage: 10 });

    runFrames(store, 2.2, frameRate);

    expect(getLiveSample(store).voltage).toBeCloseTo(10 * (1 - 1 / Math.E), 9);
  });

  test('8 µF through 1.25 kΩ has 5% left at 30 ms', () => {
    const store = createChargedStore({ resistance: 1.25e3, capacitance: 8e-6, sourceVoltage: 10 });
    store.setParameter('chargingMode', 'discharge');

    store.advanceFrame(0.03 * computeSlowdownFactor(store.parameters));

    expect(getLiveSample(store).seconds).toBeCloseTo(0.03, 9);
    expect(getLiveSample(store).voltage / 10).toBeCloseTo(0.05, 3);
  });

  test('1000 µF through 1.2 kΩ is 99% full at 5.5 s', () => {
    const store = createStore(capacitor, { resistance: 1.2e3, capacitance: 1000e-6 });

    store.advanceFrame(5.5);

    expect(getLiveSample(store).voltage / 5).toBeCloseTo(0.99, 3);
  });

  test('a settled current is exactly 0', () => {
    const store = createStore(capacitor, { sourceVoltage: 11.3, capacitance: 47e-6 });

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
        const [slowStore, fastStore] = [
          createStore(capacitor, parameters),
          createStore(capacitor, parameters),
        ];

        runFrames(slowStore, 0.5, 20);
        runFrames(fastStore, 0.5, 120);

        expect(slowStore.model.currentIntegral).toBeCloseTo(fastStore.model.currentIntegral, 12);
      }),
    );
  });
});

describe('slow motion', () => {
  test('a τ of 0.2 s or more plays in real time', () => {
    expect(computeSlowdownFactor(createStore(capacitor, { resistance: 2e3 }).parameters)).toBe(1);
  });

  test('a shorter τ always fills further in the same playback time', () => {
    const voltages = [400e-6, 200e-6, 150e-6, 50e-6, 10e-6, 1e-6].map((capacitance) => {
      const store = createStore(capacitor, { resistance: 1e3, capacitance });
      store.advanceFrame(0.1);
      return getLiveSample(store).voltage;
    });

    voltages.slice(1).forEach((voltage, index) => expect(voltage).toBeGreaterThan(voltages[index]));
  });

  test('a τ of 1 ms is under half full after three frames', () => {
    const store = createStore(capacitor, { resistance: 1e3, capacitance: 1e-6 });

    runFrames(store, 0.05, 60);

    expect(getLiveSample(store).voltage).toBeLessThan(2.5);
  });
});
