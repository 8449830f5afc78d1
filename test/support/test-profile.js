// The inputs of the slowest tests. `.ci/run` selects `full`.
const PROFILES = {
  quick: {
    platforms: ['android'],
    usesReactCompilerInJest: false,
    shipmentCount: 10,
    simulationCommandCounts: [150],
  },
  full: {
    platforms: ['android', 'ios'],
    usesReactCompilerInJest: true,
    shipmentCount: 200,
    simulationCommandCounts: [150, 300],
  },
};

const profileName = process.env.TEST_PROFILE ?? 'quick';
if (!Object.hasOwn(PROFILES, profileName))
  throw new Error(`TEST_PROFILE must be 'quick' or 'full', not '${profileName}'.`);

export const TEST_PROFILE = PROFILES[profileName];
