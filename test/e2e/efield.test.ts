import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

const LEFT = { x: 0.3, y: 0.5 };
const RIGHT = { x: 0.7, y: 0.5 };

async function openExample(app, exampleKey) {
  await app.openSimulation('efield');
  await app.press(`example-${exampleKey}`);
  await app.getElement('source-1').waitFor({ state: 'attached' });
}

testInBrowser(
  'acceptance 2: a tap places a +, and a long press places a − before the finger lifts',
  async (app) => {
    await app.openSimulation('efield');
    await app.tapCanvas(LEFT);

    await app.sendTouch('touchStart', [await app.locatePoint('canvas', RIGHT)]);

    await app.waitForLabel('canvas', /^2 charges: 1 positive and 1 negative/);
    // The line along the axis leaves the + at x = 132 and runs straight to the −, in quarter pixels.
    assert.match(await app.getElement('field-lines').getAttribute('d'), /^M5\d\d 800Q[\d ]* 1[01]\d\d 800M/);
    await app.sendTouch('touchEnd');
    await app.waitForFrames(3);
    assert.match(await app.getLabel('readout-chargeCount'), / 2 \/ 20$/);
  },
);

testInBrowser('acceptance 3: with 20 charges, a tap adds none and shows the toast', async (app) => {
  await openExample(app, 'parallelPlates');
  await app.tapCanvas({ x: 0.2, y: 0.1 });
  await app.tapCanvas({ x: 0.5, y: 0.1 });
  await app.waitForLabel('readout-chargeCount', / 20 \/ 20$/);

  await app.tapCanvas({ x: 0.8, y: 0.1 });

  await app.page.getByText('Maximum 20 charges').first().waitFor();
  assert.match(await app.getLabel('readout-chargeCount'), / 20 \/ 20$/);
});

testInBrowser('a drag moves a charge and adds none', async (app) => {
  await openExample(app, 'dipole');

  await app.drag('canvas', LEFT, { x: 0.2, y: 0.8 }, 4);
  await app.tapCanvas({ x: 0.2, y: 0.8 });

  await app.waitForLabel('canvas', /^2 charges.* selected, 20% from the left and 20% from the bottom/);
});

testInBrowser('the toolbar removes the selected charge', async (app) => {
  await openExample(app, 'dipole');
  await app.tapCanvas(RIGHT);

  await app.press('remove-source');

  await app.waitForLabel('canvas', /^1 charge: 1 positive/);
});

testInBrowser('a two-finger touch adds nothing, and the next tap works', async (app) => {
  await app.openSimulation('efield');
  const points = [await app.locatePoint('canvas', LEFT), await app.locatePoint('canvas', RIGHT)];
  await Promise.all([app.sendTouch('touchStart', points), app.sendTouch('touchEnd')]);
  await app.waitForFrames(3);

  await app.tapCanvas({ x: 0.5, y: 0.9 });
  await app.tapCanvas({ x: 0.5, y: 0.9 });

  await app.waitForLabel('canvas', /^1 charge: 1 positive.* selected/);
});
