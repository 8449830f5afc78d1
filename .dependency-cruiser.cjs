const DEVICE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-async-storage',
  '@react-native-community/netinfo',
  'raygun4reactnative',
  'react-native-ble-plx',
  'expo-(audio|background-task|camera|clipboard|crypto|document-picker|file-system|haptics)',
  'expo-(image-manipulator|localization|location|print|secure-store|sharing|task-manager)',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport(
      'product-excludes-dev-and-test',
      { path: '^(apps|packages)/' },
      { path: '^(dev|test)/' },
    ),
    forbidImport('packages-exclude-apps', { path: '^packages/' }, { path: '^apps/' }),
    forbidImport(
      'packages-import-only-domain',
      { path: '^packages/([^/]+)/' },
      { path: '^packages/', pathNot: '^packages/($1|domain)/' },
    ),
    forbidImport('packages-exclude-node', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbidImport(
      'packages-exclude-react',
      { path: '^packages/' },
      { path: 'node_modules/(react|expo)' },
    ),
    forbidImport(
      'server-imports-only-domain',
      { path: '^apps/server/' },
      { path: '^(apps/mobile|packages/(client|printing))/' },
    ),
    forbidImport('mobile-excludes-server', { path: '^apps/mobile/' }, { path: '^apps/server/' }),
    forbidImport(
      'device-libraries-only-in-platform',
      { path: '^apps/mobile/', pathNot: '^apps/mobile/src/platform/' },
      { path: DEVICE_LIBRARIES.map((library) => `node_modules/${library}/`) },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|public|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
