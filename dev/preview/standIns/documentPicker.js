import { chooseFile } from './chooseFile';
import { files } from './files';

export const documentPicker = {
  async pickDocument() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
        readBytes: () => files.consumePickedFile(file),
      }
    );
  },
};
