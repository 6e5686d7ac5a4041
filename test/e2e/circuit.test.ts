import assert from 'node:assert/strict';
import { testInBrowser } from '../browser/testInBrowser';

async function measureParticleMotion(app) {
  const initialPath = await app.getElement('wire-particles').getAttribute('d');
  await app.waitForFrames(10);
  return (await app.getElement('wire-particles').getAttribute('d')) === initialPath ? 'still' : 'moving';
}

testInBrowser('acceptance 4: 12 V across 100 Ω reads 0.12 A', async (app) => {
  await app.openSimulation('circuit');

  assert.match(await app.getLabel('readout-current'), / 0\.12 A$/);
});

testInBrowser('acceptance 4: the particles stop when the slider is dragged to 0 V', async (app) => {
  await app.openSimulation('circuit');
  assert.equal(await measureParticleMotion(app), 'moving');

  await app.drag('slider-voltage', { x: 0.5, y: 0.5 }, { x: 0, y: 0.5 });

  await app.waitForLabel('readout-current', / 0 A$/);
  assert.equal(await measureParticleMotion(app), 'still');
});
