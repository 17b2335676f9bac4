export const imagePicker = {
  /** Both sources open the browser's file chooser. Resolves with a `File` that has a `uri`, or null. */
  pickPhoto() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*,.heic';
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve(Object.assign(file, { uri: URL.createObjectURL(file) }));
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
