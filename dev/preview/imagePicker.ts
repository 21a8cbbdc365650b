import type { ImagePicker } from '../../src/services';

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
  async pickImage() {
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
