// A signature is SVG path data with integer coordinates inside `SIGNATURE_BOX`.
import * as z from 'zod';

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;
const MAX_SIGNATURE_LENGTH = 8000;
/** This many strokes fit the length limit even when each is reduced to a dot. */
const MAX_STROKE_COUNT = 500;

export const signatureField = z
  .string()
  .max(MAX_SIGNATURE_LENGTH)
  .regex(/^M[MLl\d ,-]+$/);

export interface Point {
  x: number;
  y: number;
}

/** The points from one touch to its release. */
export type Stroke = readonly Point[];

function clampToBox({ x, y }: Point): Point {
  return {
    x: Math.round(Math.min(Math.max(x, 0), SIGNATURE_BOX.width)),
    y: Math.round(Math.min(Math.max(y, 0), SIGNATURE_BOX.height)),
  };
}

function encodeStroke(stroke: Stroke, minDistance: number): string {
  const [start, ...points] = stroke.map(clampToBox);
  if (!start) return '';
  // The zero-length line draws a tap as a dot.
  let path = `M${start.x} ${start.y}l0 0`;
  let previous = start;
  for (const point of points) {
    if (Math.hypot(point.x - previous.x, point.y - previous.y) < minDistance) continue;
    path += ` ${point.x - previous.x} ${point.y - previous.y}`;
    previous = point;
  }
  return path;
}

/** Encodes `strokes` at the finest resolution that fits the length limit. Returns null for none. */
export function encodeSignature(strokes: readonly Stroke[]): string | null {
  const keptStrokes = strokes.slice(0, MAX_STROKE_COUNT);
  for (let minDistance = 3; ; minDistance *= 2) {
    const path = keptStrokes.map((stroke) => encodeStroke(stroke, minDistance)).join('');
    if (path.length <= MAX_SIGNATURE_LENGTH) return path || null;
  }
}
