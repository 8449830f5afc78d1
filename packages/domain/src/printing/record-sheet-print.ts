import { applyChanges, defineCommand } from '../commands/command';
import { listManifestSubjects, manifestReferenceSchema } from '../manifests/manifest-lookup';
import { isVisibleTo } from '../records/visibility';
import { refuse } from '../refusals/refusal';

/** A manifest that another phone has deleted is accepted too: the user could not correct a refusal. */
export const recordSheetPrint = defineCommand({
  version: 1,
  operation: 'update',
  schema: manifestReferenceSchema,
  listSubjects: listManifestSubjects,
  run({ actor, records }, { manifestId }) {
    const manifest = records.find('manifest', manifestId);
    if (!manifest) return refuse('manifest_not_found');
    if (!isVisibleTo(actor, 'manifest', manifest)) return refuse('other_branch');
    return applyChanges(
      manifest.sheetPrinted ? {} : { manifest: [{ ...manifest, sheetPrinted: true }] },
    );
  },
});
