import { GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { getImagePath, type PhotoStore } from './photo-store';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 8000;

export interface S3Options {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3PhotoStore({ bucket, ...connection }: S3Options): PhotoStore {
  const client = new S3Client({
    ...connection,
    // Many compatible stores have no bucket subdomains and reject Amazon's trailing checksums.
    forcePathStyle: connection.endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
  const getLocation = (imageHash: string): { Bucket: string; Key: string } => ({
    Bucket: bucket,
    Key: getImagePath(imageHash),
  });

  return {
    async write(imageHash, jpeg) {
      await client.send(
        new PutObjectCommand({ ...getLocation(imageHash), Body: jpeg, ContentType: 'image/jpeg' }),
      );
    },
    async read(imageHash) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getLocation(imageHash)));
        return await Body?.transformToByteArray();
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
  };
}
