import { apiClient } from '../../../api/client';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Sends `photo`, a result of `imagePicker.pickPhoto`, to `path`. Resolves with the response body. */
export async function uploadPhoto(path, photo) {
  const formData = new FormData();
  formData.append('photo', photo);
  const response = await apiClient.putForm(path, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
