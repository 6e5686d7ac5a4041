import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

async function countCations(app) {
  return (await app.getElement('cation-discs').getAttribute('d')).match(/M/g).length;
}

testInBrowser(
  'dragging the temperature to 273 K halves the drift velocity and the conductivity',
  async (app) => {
    await app.openSimulation('ionic');
    assert.match(await app.getLabel('readout-driftVelocity'), / 25 µm\/s$/);

    await app.drag('slider-temperature', { x: 0.27, y: 0.5 }, { x: 0, y: 0.5 });

    await app.waitForLabel('readout-driftVelocity', / 12\.5 µm\/s$/);
    assert.match(await app.getLabel('readout-conductivity'), / 0\.482 S\/m$/);
  },
);

testInBrowser('dragging the concentration to 2 mol/L draws more ions', async (app) => {
  await app.openSimulation('ionic');
  await app.press('toggle-pause');
  const initialCount = await countCations(app);

  await app.drag('slider-concentration', { x: 0.45, y: 0.5 }, { x: 1, y: 0.5 });

  await app.waitForLabel('readout-conductivity', / 19\.3 S\/m$/);
  assert.ok((await countCations(app)) > initialCount);
});
