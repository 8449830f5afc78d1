import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Courier Operations',
  slug: 'courier-delivery-operations',
  scheme: 'courierops',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
