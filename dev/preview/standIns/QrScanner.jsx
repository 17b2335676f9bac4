import decodeQrCode from 'jsqr';

const LABEL_STYLE = {
  position: 'absolute',
  inset: 48,
  display: 'grid',
  placeItems: 'center',
  color: 'white',
  font: '14px sans-serif',
  textAlign: 'center',
  cursor: 'pointer',
};

async function readQrCode(imageFile) {
  const bitmap = await createImageBitmap(imageFile);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;
  return decodeQrCode(pixels, width, height)?.data ?? '';
}

/** Reads the QR code from a screenshot instead of the camera. */
export function QrScanner({ onScan }) {
  async function handleChange({ target }) {
    const [imageFile] = target.files;
    if (imageFile) {
      onScan(await readQrCode(imageFile));
      target.value = '';
    }
  }

  return (
    <label style={LABEL_STYLE}>
      Choose a screenshot of the QR code
      <input
        data-testid="qr-scanner"
        type="file"
        accept="image/*"
        hidden
        onChange={handleChange}
      />
    </label>
  );
}
