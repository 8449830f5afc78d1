import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import {
  checkManifestAccess,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';

export const deleteManifest = defineCommand({
  version: 1,
  operation: 'update',
  schema: manifestReferenceSchema,
  listSubjects: listManifestSubjects,
  run({ actor, records, at }, { manifestId }) {
    const manifest = records.find('manifest', manifestId);
    if (!manifest) return refuse('manifest_not_found');
    const refused = checkManifestAccess(actor, manifest, 'buildManifest');
    if (refused) return refused;
    // Another phone has deleted it.
    if (manifest.deletedAt) return applyChanges({});
    if (manifest.status !== 'open') return refuse('manifest_not_open');
    if (manifest.receiptCount > 0) return refuse('manifest_not_empty');
    return applyChanges({ manifest: [{ ...manifest, deletedAt: at }] });
  },
});
