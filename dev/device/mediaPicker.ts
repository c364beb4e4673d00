import type {
  LocalMedia,
  MediaPicker,
  MediaPickerOptions,
} from '../../src/device/types';
import { createLocalMedia, encodePhoto, readDurationSec } from './mediaFiles';

export const mediaPicker: MediaPicker = {
  async pickMedia(options) {
    const files = await chooseFiles(options).catch(() => null);
    if (files === null) {
      return { status: 'denied' };
    }
    if (files.length === 0) {
      return { status: 'cancelled' };
    }
    const readFile = options.kind === 'photo' ? readPhoto : readVideo;
    return { status: 'picked', items: await Promise.all(files.map(readFile)) };
  },
};

/** Rejects if the browser does not allow the picker to open. */
function chooseFiles({
  kind,
  selectionLimit,
}: MediaPickerOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kind === 'photo' ? 'image/*' : 'video/*';
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.showPicker();
  }).finally(() => input.remove());
}

async function readPhoto(file: File): Promise<LocalMedia> {
  // A file that the browser cannot decode, such as HEIC, is left for the server to validate.
  return createLocalMedia('photo', await encodePhoto(file).catch(() => file));
}

async function readVideo(file: File): Promise<LocalMedia> {
  return createLocalMedia('video', file, await readDurationSec(file));
}
