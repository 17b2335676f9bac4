async function createTemporaryFile({ mimeType, bytes }) {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}

export const files = {
  createTemporaryFile,
  // Object URLs end with the page.
  async removeTemporaryFiles() {},
  consumePickedFile: async file => new Uint8Array(await file.arrayBuffer()),
  createUploadPart: async bytes => ({ part: new Blob([bytes]), remove() {} }),

  /** Downloads the file. */
  async shareFile({ name, mimeType, bytes }) {
    const { uri, remove } = await createTemporaryFile({ mimeType, bytes });
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
    remove();
  },
};
