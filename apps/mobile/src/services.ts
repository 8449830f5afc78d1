import { createContext } from 'react';
import type { Links } from './platform/links';
import { useRequiredContext } from './ui/use-required-context';

/** Everything that the app needs from the device. Each entry point provides all of it. */
export interface Services {
  links: Links;
  reportError: (error: unknown) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'Root');
}
