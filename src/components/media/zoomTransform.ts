export const MAXIMUM_ZOOM_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

/** x and y are the offset of the photo's centre from the centre of the frame. */
interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomFrame {
  width: number;
  height: number;
  photoAspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(
  offset: number,
  photoLength: number,
  frameLength: number,
): number {
  'worklet';
  const limit = (photoLength - frameLength) / 2;
  return limit > 0 ? Math.min(Math.max(offset, -limit), limit) : 0;
}

/** Limits the offset so that no edge of the photo is dragged into the frame. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  frame: ZoomFrame,
): ZoomTransform {
  'worklet';
  const photoWidth =
    scale * Math.min(frame.width, frame.height * frame.photoAspectRatio);
  return {
    scale,
    x: clampOffset(x, photoWidth, frame.width),
    y: clampOffset(y, photoWidth / frame.photoAspectRatio, frame.height),
  };
}

/** Scales the photo while the detail under focalPoint, in frame coordinates, stays there. */
export function zoomAtPoint(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  frame: ZoomFrame,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(targetScale, 1), MAXIMUM_ZOOM_SCALE);
  const scaleRatio = scale / transform.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  const x = focalX - (focalX - transform.x) * scaleRatio;
  const y = focalY - (focalY - transform.y) * scaleRatio;
  return clampTransform({ scale, x, y }, frame);
}
