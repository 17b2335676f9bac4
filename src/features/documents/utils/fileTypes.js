import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';

const IMAGE_MIME_TYPE = /^image\/(jpe?g|png|webp|gif|heic|heif)$/;
const FILE_ICONS = { pdf: FileText, image: Image, other: File };

/** @returns {'pdf' | 'image' | 'other'} The app displays the first two itself. */
export function getFileType(mimeType) {
  if (mimeType === 'application/pdf') {
    return 'pdf';
  }
  return IMAGE_MIME_TYPE.test(mimeType) ? 'image' : 'other';
}

/** `name` is null for a document that cannot be decrypted. */
export function getFileIcon({ name, mimeType }) {
  return name === null ? Lock : FILE_ICONS[getFileType(mimeType)];
}
