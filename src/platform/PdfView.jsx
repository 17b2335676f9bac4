import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/** Shows the local PDF file at `uri`. */
export function PdfView({ uri, label, onError, style }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
