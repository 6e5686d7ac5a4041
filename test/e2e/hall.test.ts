import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

/** Returns the signs drawn on the upper and lower edges. Only a plus sign has a vertical arm. */
async function getEdgeSigns(app) {
  const getSign = async (edge) =>
    (await app.getElement(`${edge}-edge-charges`).getAttribute('d')).includes('v') ? '+' : '−';
  return { upper: await getSign('upper'), lower: await getSign('lower') };
}

testInBrowser(
  'acceptance 8: switching to electrons reverses the Hall voltage and swaps the edges',
  async (app) => {
    await app.openSimulation('hall');
    assert.match(await app.getLabel('readout-hallVoltage'), / 3\.12 mV$/);
    assert.deepEqual(await getEdgeSigns(app), { upper: '−', lower: '+' });

    await app.press('choice-carrierType-electrons');

    await app.waitForLabel('readout-hallVoltage', / −3\.12 mV$/);
    assert.deepEqual(await getEdgeSigns(app), { upper: '+', lower: '−' });
  },
);

testInBrowser('dragging the carrier density to its minimum shows the overheating caption', async (app) => {
  await app.openSimulation('hall');

  await app.drag('slider-carrierDensity', { x: 0.5, y: 0.5 }, { x: 0, y: 0.5 });

  await app.waitForLabel('readout-hallVoltage', / 312 V$/);
  assert.ok(await app.getElement('overheating-caption').isVisible());
});
