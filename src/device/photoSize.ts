/** The server stores no more than this, so a larger upload only wastes mobile data. */
export const MAXIMUM_PHOTO_DIMENSION_PX = 1920;

/** From 0 to 1. */
export const PHOTO_JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Fits a size within MAXIMUM_PHOTO_DIMENSION_PX, keeping its aspect ratio. */
export function calculateUploadSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    MAXIMUM_PHOTO_DIMENSION_PX / Math.max(width, height),
  );
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
