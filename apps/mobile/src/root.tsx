import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { routeFiles } from './routes';
import { ServicesContext, type Services } from './services';
import { DoubleTapGuardProvider } from './ui/double-tap-guard';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS } from './ui/theme';

export function Root({ services }: { services: Services }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <DoubleTapGuardProvider>
          <ExpoRoot context={routeFiles} />
        </DoubleTapGuardProvider>
      </ColorsContext>
    </ServicesContext>
  );
}
