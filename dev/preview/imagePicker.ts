import type { ImagePicker } from '../../src/services';

/** Set this localStorage key to "denied" to refuse the camera. */
const PERMISSION_KEY = 'cameraPermission';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens the browser's file chooser for both the library and the camera. */
export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera' && localStorage.getItem(PERMISSION_KEY) === 'denied') {
      return { status: 'denied' };
    }
    const file = await chooseFile();
    return file
      ? {
          status: 'picked',
          image: { uri: URL.createObjectURL(file), name: file.name, type: file.type },
        }
      : { status: 'cancelled' };
  },
  async createUploadBody({ uri, name }) {
    const body = new window.FormData();
    body.append('file', await (await fetch(uri)).blob(), name);
    return body;
  },
};
