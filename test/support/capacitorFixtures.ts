/** Stores with a history, for the tests of the capacitor. */
import fc from 'fast-check';
import { capacitor } from '../../src/simulations/capacitor';
import { createParametersArbitrary, createStore, setParameters } from './simulationFixtures';

export const anyParameters = createParametersArbitrary(capacitor.parameters);
/** Sets of parameter changes, each followed by up to 3 s of playback. */
export const anyHistory = fc.array(fc.tuple(anyParameters, fc.integer({ min: 0, max: 3000 })), {
  maxLength: 6,
});

export function createChargedStore(parameters) {
  const store = createStore(capacitor, parameters);
  store.advanceFrame(100);
  return store;
}

export function replayHistory(history) {
  const store = createStore(capacitor);
  for (const [parameters, milliseconds] of history) {
    setParameters(store, parameters);
    store.advanceFrame(milliseconds / 1000);
  }
  return store;
}

/** Moves the battery's slider back and forth, with a change in every frame. */
export function dragSourceVoltage(store, seconds, frameRate) {
  store.beginGesture();
  for (let frame = 1; frame <= seconds * frameRate; frame++) {
    store.advanceFrame(1 / frameRate);
    store.setParameter('sourceVoltage', 6.5 + 5.5 * Math.sin((2 * frame) / frameRate));
  }
  store.endGesture();
}
