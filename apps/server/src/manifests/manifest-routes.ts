import { hasDeparted } from '@courier/domain/manifests/manifest';
import { pieceListField } from '@courier/domain/manifests/membership';
import { idField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { submitCommands } from '../commands/submit-commands';
import { describeResponses, type Api } from '../http/api';
import { readReceiptByNumber } from '../receipts/read-receipt';
import type { ServerContext } from '../server-context';
import { manifestContentsSchema, readManifestContents, readVisibleManifest } from './read-manifest';

const scanSchema = z.object({
  id: idField,
  manifestId: idField,
  number: z.string().max(100),
  pieces: pieceListField,
  acceptUnlisted: z.boolean().optional(),
});

export function addManifestRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  api.post(
    '/manifests/scan',
    {
      schema: {
        summary: 'Load a parcel into an open manifest, or record its arrival on a departed one',
        body: scanSchema,
        response: describeResponses(manifestContentsSchema),
      },
    },
    async ({ caller: { actor }, body }) => {
      const manifest = await readVisibleManifest(database, actor, body.manifestId);
      const receipt = await readReceiptByNumber(database, body.number);
      const isArrival = manifest.type === 'outbound' && hasDeparted(manifest);
      await submitCommands(context, actor, [
        {
          id: body.id,
          name: isArrival ? 'manifest.scanArrival' : 'manifest.addReceipt',
          input: { ...body, receiptId: receipt.id, eventId: body.id },
        },
      ]);
      return readManifestContents(database, actor, body.manifestId);
    },
  );
}
