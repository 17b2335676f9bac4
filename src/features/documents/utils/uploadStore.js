import { getErrorCode } from '../../../api/errors';
import { generateUuid } from '../../../crypto/random';
import { createStore } from '../../../utils/createStore';

/**
 * Tracks unfinished uploads, which continue while the user is on another screen.
 * An upload is `{ id, consultationId, file, progress, errorCode }`.
 *
 * @param {Function} transferFile Encrypts and uploads `{ id, consultation, file, signal, onProgress }`.
 */
export function createUploadStore(transferFile) {
  const store = createStore({ uploads: [] });
  const abortControllersById = new Map();

  const getUploads = () => store.getState().uploads;

  function updateUpload(id, changes) {
    store.setState({
      uploads: getUploads().map(upload =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    });
  }

  function removeUpload(id) {
    abortControllersById.delete(id);
    store.setState({
      uploads: getUploads().filter(upload => upload.id !== id),
    });
  }

  /** Every attempt uses the same `id`, so the server stores the document once. */
  async function attemptUpload({ id, file }, consultation) {
    const abortController = new AbortController();
    abortControllersById.set(id, abortController);
    updateUpload(id, { progress: 0, errorCode: null });
    try {
      await transferFile({
        id,
        consultation,
        file,
        signal: abortController.signal,
        onProgress: progress => updateUpload(id, { progress }),
      });
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { errorCode: getErrorCode(error) });
    }
  }

  return {
    getUploads,
    subscribe: store.subscribe,
    retryUpload: attemptUpload,

    startUpload(file, consultation) {
      const upload = {
        id: generateUuid(),
        consultationId: consultation.id,
        file,
      };
      store.setState({ uploads: [...getUploads(), upload] });
      return attemptUpload(upload, consultation);
    },

    cancelUpload({ id }) {
      abortControllersById.get(id)?.abort();
      removeUpload(id);
    },
  };
}
