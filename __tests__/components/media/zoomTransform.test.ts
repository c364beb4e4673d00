import {
  clampTransform,
  IDENTITY_TRANSFORM,
  MAXIMUM_ZOOM_SCALE,
  zoomAtPoint,
} from '../../../src/components/media/zoomTransform';

const FRAME = { width: 400, height: 800, photoAspectRatio: 4 / 3 };
const FOCAL_POINT = { x: 300, y: 400 };

it('keeps the detail under the focal point in position', () => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, 2, FOCAL_POINT, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

it('limits the scale', () => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, 50, FOCAL_POINT, FRAME).scale).toBe(
    MAXIMUM_ZOOM_SCALE,
  );
});

it('centres a photo that is pinched below its original size', () => {
  const transform = { scale: 4, x: 300, y: 100 };

  expect(zoomAtPoint(transform, 0.5, FOCAL_POINT, FRAME)).toEqual(
    IDENTITY_TRANSFORM,
  );
});

it('stops a drag at the edges of the photo', () => {
  const transform = { scale: 4, x: 5_000, y: -5_000 };

  expect(clampTransform(transform, FRAME)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});
