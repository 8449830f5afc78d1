import { access, constants, mkdir } from 'node:fs/promises';
import { createDirectoryPhotoStore } from '../photos/directory-photo-store';
import type { PhotoStore } from '../photos/photo-store';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

const UNUSED_IMAGE_HASH = '0'.repeat(64);

export async function createPhotoStore(settings: Settings): Promise<PhotoStore> {
  const {
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (bucket && accessKeyId && secretAccessKey) {
    // The AWS SDK is slow to load, so only a process that uses it imports it.
    const { createS3PhotoStore } = await import('../photos/s3-photo-store');
    return createS3PhotoStore({
      bucket,
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
    });
  }
  if (bucket || endpoint || accessKeyId || secretAccessKey) {
    throw new OperatorError(
      'Invalid settings: an S3 store needs all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  return createDirectoryPhotoStore(settings.PHOTO_DIRECTORY);
}

async function checkBucket(photoStore: PhotoStore): Promise<void> {
  try {
    await photoStore.read(UNUSED_IMAGE_HASH);
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot read S3_BUCKET (${code ?? name}). Check the S3_ settings.`);
  }
}

async function checkDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot write to ${directory} (${code}). Set PHOTO_DIRECTORY to a writable directory.`,
    );
  }
}

/** Reports a misconfigured store at start-up instead of at the first upload. */
export function checkPhotoStore(photoStore: PhotoStore, settings: Settings): Promise<void> {
  return settings.S3_BUCKET ? checkBucket(photoStore) : checkDirectory(settings.PHOTO_DIRECTORY);
}
