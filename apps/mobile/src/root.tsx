import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { routeFiles } from './routes';
import { ServicesContext, type Services } from './services';

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeFiles} />
    </ServicesContext>
  );
}
