export const camera = {
  title: 'Camera',
  close: 'Close camera',
  done: 'Done',
  starting: 'Starting the camera',
  stopRecording: 'Stop recording',
  photo: {
    mode: 'Photo',
    capture: 'Take photo',
    hint: 'Turn the phone sideways to fit the whole bike',
    remaining_one: '{{count}} photo left',
    remaining_other: '{{count}} photos left',
    limitReached: 'Remove a photo to take another',
    failed: 'The photo was not saved. Try again.',
  },
  video: {
    mode: 'Video',
    capture: 'Start recording',
    hint: 'Walk around the bike with its engine running',
    remaining_one: '{{count}} video left',
    remaining_other: '{{count}} videos left',
    limitReached: 'Remove a video to record another',
    failed: 'The video was not saved. Try again.',
  },
  addedCount: '{{count}} added to the listing',
  permission: {
    title: 'Allow camera access',
    message:
      'MotoBoli uses the camera for photos and videos of the bike, and the microphone so that dealers can hear its engine.',
    allow: 'Allow camera',
    openSettings: 'Open Settings',
  },
  unavailable: {
    title: 'No camera found',
    message: 'You can still add photos and videos from your library.',
    action: 'Back to the listing',
  },
  failed: {
    title: 'The camera is not responding',
    message: 'Close any other app that is using the camera, then try again.',
    action: 'Try again',
  },
} as const;
