import { applyChanges } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { defineManifestStateCommand } from './manifest-state-command';

export const closeManifest = defineManifestStateCommand(1, (manifest) => {
  if (manifest.status !== 'open') return applyChanges({});
  if (manifest.receiptCount === 0) return refuse('manifest_empty');
  return applyChanges({ manifest: [{ ...manifest, status: 'closed' }] });
});
