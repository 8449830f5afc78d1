/** The platforms of the export and of the native renders. Each compiles the whole app, which takes minutes. */
export const TEST_PLATFORMS = (process.env.TEST_PLATFORMS ?? 'android').split(',');
