import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

/** With reduced motion, a simulation opens paused at t = 0. */
const PAUSED = { reducedMotion: 'reduce' } as const;
const STEPS_PER_SECOND = 20;

testInBrowser(
  'acceptance 5: 10 kΩ and 100 µF read τ = 1.0 s, and 63% of 5 V at 1 s',
  async (app) => {
    await app.openSimulation('capacitor');

    for (let step = 0; step < STEPS_PER_SECOND; step++) {
      await app.press('step');
    }

    await app.waitForLabel('readout-time', / 1 s$/);
    assert.match(await app.getLabel('readout-timeConstant'), / 1\.0 s$/);
    assert.match(await app.getLabel('readout-voltage'), / 3\.16 V$/);
  },
  PAUSED,
);

testInBrowser(
  'a tap on the canvas reverses the current',
  async (app) => {
    await app.openSimulation('capacitor');
    await app.press('step');

    await app.tapCanvas({ x: 0.5, y: 0.6 });

    await app.waitForLabel('readout-current', / −24\.4 µA$/);
  },
  PAUSED,
);

testInBrowser(
  'a tap in the canvas region above the drawing also toggles',
  async (app) => {
    await app.openSimulation('capacitor');

    await app.tapCanvas({ x: 0.5, y: -0.2 });

    await app.waitForLabel('canvas', /battery is disconnected/);
  },
  { ...PAUSED, device: 'tablet' },
);

testInBrowser(
  'a drag on the graphs snaps to 2τ and reads all three curves',
  async (app) => {
    await app.openSimulation('capacitor');

    await app.sendTouch('touchStart', [await app.locatePoint('graph', { x: 0.7, y: 0.5 })]);
    await app.sendTouch('touchMove', [await app.locatePoint('graph', { x: 0.6, y: 0.5 })]);
    await app.sendTouch('touchMove', [await app.locatePoint('graph', { x: 0.465, y: 0.5 })]);

    for (const text of ['t = 2τ = 2.0 s', 'Q = 432 µC', 'I = 67.7 µA', 'V = 4.32 V']) {
      await app.page.getByText(text).waitFor();
    }
  },
  PAUSED,
);
