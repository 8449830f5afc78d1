import { applyChanges } from '../commands/command';
import { defineManifestStateCommand } from './manifest-state-command';

export const reopenManifest = defineManifestStateCommand(1, (manifest) =>
  applyChanges({ manifest: [{ ...manifest, status: 'open' }] }),
);
