import { CATALOG } from '../../src/simulations/catalog';
import { circuit } from '../../src/simulations/circuit';
import { AppStores } from '../../src/stores/AppStores';
import { createDefaultState } from '../../src/stores/simulationStates';
import { createTestServices } from './createTestServices';

export const CIRCUIT_STATE = createDefaultState(circuit);

/** Returns the stores of a new process, before they have read anything. */
export function createStores(serviceOptions = {}) {
  const services = createTestServices(serviceOptions);
  return { stores: new AppStores(services, CATALOG), fileSystem: services.fileSystem, files: services.files };
}

export async function launchStores(serviceOptions = {}) {
  const launch = createStores(serviceOptions);
  await launch.stores.load();
  return launch;
}

export function saveCircuitPreset(stores, name) {
  return stores.presets.savePreset('circuit', name, CIRCUIT_STATE);
}

export function getPresetNames(stores) {
  return stores.presets.presets.map(({ name }) => name);
}
