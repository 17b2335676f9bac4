import { chooseFile } from './chooseFile';

export const imagePicker = {
  /** Both sources open the browser's file chooser. Resolves with a `File` that has a `uri`, or null. */
  async pickPhoto() {
    const file = await chooseFile('image/*,.heic');
    return file && Object.assign(file, { uri: URL.createObjectURL(file) });
  },
};
