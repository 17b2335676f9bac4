/** `temporaryFiles` maps the URI of each file that has not been removed to its bytes. */
export function createFakeFiles() {
  const temporaryFiles = new Map();
  let fileCount = 0;

  async function createTemporaryFile({ name, bytes }) {
    fileCount += 1;
    const uri = `file:///cache/${fileCount}/${name}`;
    temporaryFiles.set(uri, bytes);
    return { uri, remove: () => temporaryFiles.delete(uri) };
  }

  return {
    temporaryFiles,
    createTemporaryFile,
    removeTemporaryFiles: jest.fn(async () => temporaryFiles.clear()),
    consumePickedFile: async blob => new Uint8Array(await blob.arrayBuffer()),
    async createUploadPart(bytes) {
      const { remove } = await createTemporaryFile({ name: 'content', bytes });
      return { part: new Blob([bytes]), remove };
    },
    shareFile: jest.fn(async () => {}),
  };
}
