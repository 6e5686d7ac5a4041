import fc from 'fast-check';
import { anyHistory, dragSourceVoltage, replayHistory } from '../../../test/support/capacitorFixtures';
import { createStore } from '../../../test/support/simulationFixtures';
import { createStateParser } from '../../storage/stateSchemas';
import { capacitor } from '.';
import { EMPTY_CAPACITOR, getLiveSample, getReferenceSegment } from './model';
import { modelSchema } from './modelSchema';

describe('the saved state', () => {
  test('is under 6 KB after a drag of 10 minutes', () => {
    const store = createStore(capacitor);

    dragSourceVoltage(store, 600, 20);

    expect(JSON.stringify(store.captureState()).length).toBeLessThan(6000);
  });

  test('restores the charge and the time exactly', () => {
    const parseState = createStateParser([capacitor]);
    fc.assert(
      fc.property(anyHistory, (history) => {
        const [savedStore, restoredStore] = [replayHistory(history), createStore(capacitor)];

        restoredStore.loadState(
          parseState('capacitor', JSON.parse(JSON.stringify(savedStore.captureState()))),
        );

        expect(getLiveSample(restoredStore)).toEqual(getLiveSample(savedStore));
      }),
    );
  });

  test('is valid after segments were absorbed', () => {
    const store = createStore(capacitor);

    dragSourceVoltage(store, 5, 60);

    expect(modelSchema.safeParse(store.model).success).toBe(true);
  });

  test.each([
    ['a negative charge', { segmentStartCharge: -1e-6 }],
    ['more charge than any setting stores', { segmentStartCharge: 1 }],
    ['a history that does not start at 0', { segmentStartSeconds: 1, secondsSinceToggle: 2 }],
    [
      'a segment that starts in the future',
      { segmentStartSeconds: 900, pastSegments: [getReferenceSegment(createStore(capacitor))] },
    ],
  ])('is rejected with %s', (_, fields) => {
    expect(modelSchema.safeParse({ ...EMPTY_CAPACITOR, ...fields }).success).toBe(false);
  });
});
