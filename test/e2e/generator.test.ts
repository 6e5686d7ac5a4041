import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

testInBrowser('the generator opens with a peak of 3 V', async (app) => {
  await app.openSimulation('generator');

  assert.match(await app.getLabel('readout-peakEmf'), / 3 V$/);
});

testInBrowser(
  'dragging the angular frequency to 100 rad/s gives the true peak and a slow-motion badge',
  async (app) => {
    await app.openSimulation('generator');

    await app.drag('slider-angularFrequency', { x: 0.4, y: 0.5 }, { x: 1, y: 0.5 });

    await app.waitForLabel('readout-peakEmf', / 50 V$/);
    await app.page.getByText('Slow motion').waitFor();
  },
);

testInBrowser('a step turns the paused coil', async (app) => {
  await app.openSimulation('generator');
  await app.press('toggle-pause');
  const initialPath = await app.getElement('coil-face').getAttribute('d');

  await app.press('step');

  await app
    .getElement('coil-face')
    .and(app.page.locator(`:not([d="${initialPath}"])`))
    .waitFor({ state: 'attached' });
});

testInBrowser('the Flux chip overlays the flux on the graph', async (app) => {
  await app.openSimulation('generator');

  await app.press('toggle-showsFlux');

  await app.getElement('flux-curve').waitFor();
});
