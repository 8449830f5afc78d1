import { MAX_IDS_PER_UPLOAD, photoSchema } from '@courier/domain/photos/photo';
import { idField, timestampField } from '@courier/domain/validation/fields';
import { LIMITS } from '@courier/domain/validation/limits';
import * as z from 'zod';
import { describeResponses, type Api } from '../http/api';
import { parseInput } from '../http/parse-input';
import type { ServerContext } from '../server-context';
import { readVisibleImage } from './read-photo';
import { uploadPhoto } from './upload-photo';

const UPLOAD_CONTENT_TYPES = ['application/octet-stream', 'image/jpeg', 'image/png', 'image/webp'];

const uploadQuerySchema = z.object({
  ids: z
    .string()
    .describe('Comma-separated ids from the photoIds of outcomes that the user recorded')
    .transform((text) => text.split(','))
    .pipe(z.array(idField).max(MAX_IDS_PER_UPLOAD)),
  takenAt: timestampField,
});

function addUploadRoute(api: Api, context: ServerContext): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(UPLOAD_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  api.put(
    '/photos',
    {
      bodyLimit: LIMITS.photoBytes,
      schema: {
        summary: 'Upload the image of one or more photos',
        description: 'The body is a JPEG, PNG or WebP image of at most 5 MB and 25 megapixels.',
        querystring: uploadQuerySchema,
        response: describeResponses(z.array(photoSchema)),
      },
    },
    ({ caller, query, body }) => {
      const bytes = parseInput(z.instanceof(Uint8Array), body);
      return uploadPhoto(context, caller.actor, { ...query, bytes });
    },
  );
}

export function addPhotoRoutes(api: Api, context: ServerContext): void {
  // The plugin scope keeps the binary body parser away from the JSON routes.
  api.register((uploadApi: Api, _options, done) => {
    addUploadRoute(uploadApi, context);
    done();
  });

  api.get(
    '/photos/:id',
    { schema: { summary: 'Download a photo as a JPEG', params: z.object({ id: idField }) } },
    async ({ caller, params }, reply) => {
      const jpeg = await readVisibleImage(context, caller.actor, params.id);
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );
}
