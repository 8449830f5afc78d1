import {
  defineCommand,
  type CommandContext,
  type CommandDefinition,
  type CommandResult,
} from '../commands/command';
import type { Manifest } from './manifest';
import {
  findPermittedManifest,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';

/** Defines a command by which an agent at the origin changes a manifest's own state. */
export function defineManifestStateCommand(
  version: number,
  changeState: (manifest: Manifest, context: CommandContext) => CommandResult,
): CommandDefinition<typeof manifestReferenceSchema> {
  return defineCommand({
    version,
    operation: 'update',
    schema: manifestReferenceSchema,
    listSubjects: listManifestSubjects,
    run(context, { manifestId }) {
      const found = findPermittedManifest(context, manifestId, 'buildManifest');
      return found.ok ? changeState(found.manifest, context) : found;
    },
  });
}
