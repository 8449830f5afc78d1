/** Stores JPEG images by a photo's `imageHash`, so a second write of one key has the same content. */
export interface PhotoStore {
  /** Resolves once the image is durable. A reader never sees a partial image. */
  write(imageHash: string, jpeg: Uint8Array): Promise<void>;
  /** Resolves to undefined when the store has no such image. */
  read(imageHash: string): Promise<Uint8Array | undefined>;
}

/** Every store has this layout, so a plain copy moves the images from one store to another. */
export function getImagePath(imageHash: string): string {
  return `${imageHash.slice(0, 2)}/${imageHash}.jpg`;
}
