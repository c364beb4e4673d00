export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_MEDIA_COUNTS = { photo: 12, video: 2 } as const;
export const MAX_MEDIA_MEGABYTES = { photo: 25, video: 200 } as const;
