import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

/** The magnet starts 0.09 m left of the coil, on a canvas that is 0.30 m wide. */
const MAGNET = { x: 0.2, y: 0.65 };
const COIL = { x: 0.5, y: 0.65 };

testInBrowser('a drag into the coil induces an EMF, and the current is 0 once it ends', async (app) => {
  await app.openSimulation('induction');

  await app.drag('canvas', MAGNET, COIL);

  await app.waitForLabel('canvas', /still, in the center of the coil.* The last peak was/);
  await app.waitForLabel('readout-current', / 0 A$/);
});

testInBrowser('one undo takes a whole drag back', async (app) => {
  await app.openSimulation('induction');
  await app.drag('canvas', MAGNET, COIL);

  await app.press('undo');

  assert.match(
    await app.getLabel('canvas'),
    /still, 9 cm left of the coil’s center, and no current flows\.$/,
  );
});

testInBrowser(
  'a second finger and a cancellation leave the magnet where the first finger was',
  async (app) => {
    await app.openSimulation('induction');
    const [start, end] = [await app.locatePoint('canvas', MAGNET), await app.locatePoint('canvas', COIL)];

    await app.sendTouch('touchStart', [start]);
    await app.sendTouch('touchMove', [end]);
    await app.sendTouch('touchStart', [end, start]);
    await app.sendTouch('touchMove', [end, { ...start, x: start.x + 40 }]);
    await app.sendTouch('touchCancel');

    await app.waitForLabel('canvas', /still, in the center of the coil/);
  },
);

testInBrowser('a slow pass holds a peak of 0.217 V', async (app) => {
  await app.openSimulation('induction');

  await app.press('slow-pass');

  await app.waitForLabel('canvas', /still, 10 cm right/);
  assert.match(await app.getLabel('readout-peakEmf'), / 0\.217 V$/);
});
