import { applyChanges } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { defineManifestStateCommand } from './manifest-state-command';

export const deleteManifest = defineManifestStateCommand(1, (manifest, { at }) => {
  if (manifest.status !== 'open') return refuse('manifest_not_open');
  if (manifest.receiptCount > 0) return refuse('manifest_not_empty');
  return applyChanges({ manifest: [{ ...manifest, deletedAt: at }] });
});
