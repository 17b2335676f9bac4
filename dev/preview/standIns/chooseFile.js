/** Opens the browser's file chooser. Resolves with a `File`, or with null if the user cancels. */
export function chooseFile(accept = '') {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
