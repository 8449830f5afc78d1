export { RootLayout as default } from '../features/navigation/root-layout';

// Puts the tabs beneath a screen that a deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
