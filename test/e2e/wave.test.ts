import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

const [TRACK_MIDDLE, TRACK_START, TRACK_END] = [0.5, 0, 1].map((x) => ({ x, y: 0.5 }));

function getElectricPath(app) {
  return app.getElement('electric-positive-lobes').getAttribute('d');
}

testInBrowser('dragging the frequency to 5 Hz gives a speed of 5 unit/s', async (app) => {
  await app.openSimulation('wave');

  await app.drag('slider-frequency', TRACK_MIDDLE, TRACK_END);

  await app.waitForLabel('readout-waveSpeed', / 5 unit\/s$/);
});

testInBrowser('dragging the frequency leaves a paused wave where it is', async (app) => {
  await app.openSimulation('wave');
  await app.waitForFrames(10);
  await app.press('step');
  const initialPath = await getElectricPath(app);

  await app.drag('slider-frequency', TRACK_MIDDLE, TRACK_END);

  await app.waitForLabel('parameter-frequency', / 5 Hz$/);
  assert.equal(await getElectricPath(app), initialPath);
});

testInBrowser('in a vacuum, dragging the wavelength to 0.2 raises the frequency to 5 Hz', async (app) => {
  await app.openSimulation('wave');
  await app.press('toggle-isVacuum');

  await app.drag('slider-wavelength', TRACK_MIDDLE, TRACK_START);

  await app.waitForLabel('parameter-frequency', / 5 Hz$/);
});
