/** Directories of src/, from the highest layer to the lowest. A layer imports only the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'simulations',
  'drawing',
  'components',
  'stores',
  'storage',
  'ads',
  'physics',
  'i18n',
  'theme',
  'types',
];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: { path: '^src/' }, to: { circular: true } },
  {
    name: 'models-import-no-framework',
    from: { path: '^src/physics/|/model\\.ts$', pathNot: TEST_FILE },
    to: { path: 'node_modules/(react|mobx)[^/]*/|^src/(drawing|components|stores)/' },
  },
  {
    name: 'simulations-are-independent',
    from: { path: '^src/simulations/([^/]+)/' },
    to: { path: '^src/simulations/[^/]+/', pathNot: '^src/simulations/$1/' },
  },
  {
    name: 'source-imports-no-tooling',
    from: { path: '^(src/|index\\.js)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
