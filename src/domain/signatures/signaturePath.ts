import { SIGNATURE_VIEW_BOX } from './signatureSchema';

export interface Point {
  x: number;
  y: number;
}

export const SIGNATURE_STROKE_WIDTH = 4;

/** In view box units. Closer points add length to the path, and jitter rather than detail. */
const MIN_POINT_DISTANCE = 3;

function toCoordinate(value: number, maxValue: number): number {
  return Math.round(Math.min(Math.max(value, 0), maxValue));
}

/** Converts a position on a pad of `padWidth` points. A position outside it moves to its edge. */
export function toViewBoxPoint({ x, y }: Point, padWidth: number): Point {
  const scale = SIGNATURE_VIEW_BOX.width / padWidth;
  return {
    x: toCoordinate(x * scale, SIGNATURE_VIEW_BOX.width),
    y: toCoordinate(y * scale, SIGNATURE_VIEW_BOX.height),
  };
}

/** Returns `stroke` itself when `point` is too close to its last point. */
export function extendStroke(stroke: readonly Point[], point: Point): readonly Point[] {
  const last = stroke[stroke.length - 1];
  const isTooClose = last && Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE;
  return isTooClose ? stroke : [...stroke, point];
}

function formatPoint({ x, y }: Point): string {
  return `${x} ${y}`;
}

/** Returns the stroke in the stored form. The forms of several strokes concatenate to one path. */
export function encodeStroke(stroke: readonly Point[]): string {
  return stroke.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

function decodeStroke(text: string): Point[] {
  return text.split('L').map(pair => {
    const [x = 0, y = 0] = pair.split(' ').map(Number);
    return { x, y };
  });
}

export function decodePath(path: string): Point[][] {
  return path.split('M').slice(1).map(decodeStroke);
}

/** Each point is the control point of a curve to the midpoint between it and the next one. */
function smoothStroke(stroke: readonly Point[]): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1];
      const start = index === 0 ? `M${formatPoint(point)}` : '';
      if (!next) {
        return `${start}L${formatPoint(point)}`;
      }
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `${start}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

/** Returns the path data to draw for a stored path. With round caps, a single point is a dot. */
export function smoothPath(path: string): string {
  return decodePath(path).map(smoothStroke).join('');
}
