import { SAMPLE_SCENE } from './sample-scene';

const FRAME_WIDTH = 1200;
const FRAME_HEIGHT = 1600;

export const SAMPLE_SCENE_URL = `data:image/svg+xml;base64,${btoa(SAMPLE_SCENE)}`;

/** Draws the image at `imageUrl` centred in a frame that is larger than a stored photo. */
export async function drawCameraFrame(imageUrl: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = FRAME_WIDTH;
  canvas.height = FRAME_HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context.');
  const scale = Math.min(FRAME_WIDTH / image.width, FRAME_HEIGHT / image.height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.setTransform(scale, 0, 0, scale, FRAME_WIDTH / 2, FRAME_HEIGHT / 2);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return canvas;
}
