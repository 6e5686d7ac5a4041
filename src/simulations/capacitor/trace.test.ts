import fc from 'fast-check';
import {
  anyHistory,
  createChargedStore,
  dragSourceVoltage,
  replayHistory,
} from '../../../test/support/capacitorFixtures';
import { createStore } from '../../../test/support/simulationFixtures';
import { capacitor } from '.';
import { getReferenceSegment } from './model';
import { computePeaks, createTrace, getRecording, sampleGraphs } from './trace';

function getTrace(store, axisSeconds) {
  return createTrace(getRecording(store, axisSeconds), axisSeconds);
}

describe('the recorded trace', () => {
  function createTwoSegmentStore() {
    const store = createStore(capacitor, { sourceVoltage: 10 });
    store.advanceFrame(1);
    store.setParameter('resistance', 20e3);
    store.advanceFrame(2);
    return store;
  }

  test('keeps the curve from before a parameter change', () => {
    expect(sampleGraphs(createTwoSegmentStore(), 0.5).voltage).toBeCloseTo(10 * (1 - Math.exp(-0.5)), 9);
  });

  test('shows the step of the current at a parameter change', () => {
    const currents = getTrace(createTwoSegmentStore(), 5)
      .filter(({ seconds }) => seconds === 1)
      .map(({ current }) => Math.round(current * 1e6));

    expect(currents).toEqual([368, 184]);
  });

  test('is continued by the curve of the present parameters from the toggle', () => {
    expect(sampleGraphs(createTwoSegmentStore(), 4).voltage).toBeCloseTo(10 * (1 - Math.exp(-2)), 9);
  });

  test('ends at the right edge once t has passed it', () => {
    expect(getTrace(createChargedStore(), 5).at(-1).seconds).toBe(5);
  });

  test('is cleared by a toggle', () => {
    const store = createTwoSegmentStore();

    store.setParameter('chargingMode', 'discharge');

    expect(getTrace(store, 5)).toHaveLength(1);
  });

  test('has no step in Q after a long drag', () => {
    const store = createStore(capacitor);
    dragSourceVoltage(store, 5, 60);
    const samples = getTrace(store, 5);

    const steps = samples.filter(
      ({ seconds, charge }, index) =>
        seconds === samples[index - 1]?.seconds && charge !== samples[index - 1].charge,
    );

    expect(steps).toEqual([]);
  });

  test('keeps the starting charge of the faint curve through a long drag', () => {
    const store = createStore(capacitor);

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
