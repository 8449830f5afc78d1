import { applyChanges } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { hasDeparted } from './manifest';
import { defineManifestStateCommand } from './manifest-state-command';

export const reopenManifest = defineManifestStateCommand(1, (manifest) => {
  if (hasDeparted(manifest)) return refuse('manifest_departed');
  return applyChanges({ manifest: [{ ...manifest, status: 'open' }] });
});
