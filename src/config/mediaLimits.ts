export const MAXIMUM_VIDEO_DURATION_SEC = 60;
export const MAXIMUM_MEDIA_COUNTS = { photo: 12, video: 2 } as const;
export const MAXIMUM_MEDIA_MEGABYTES = { photo: 25, video: 200 } as const;
