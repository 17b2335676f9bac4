import { StyleSheet, View } from 'react-native';

import { ZoomableImage } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useStyles } from '../../../theme';
import { useTemporaryFile } from '../hooks/useTemporaryFile';
import { getFileType } from '../utils/fileTypes';

/** Displays the decrypted `bytes` of a PDF or an image. */
export function DocumentPreview({ name, mimeType, bytes, onError }) {
  const { PdfView } = usePlatform();
  const styles = useStyles(createStyles);
  const uri = useTemporaryFile({ bytes, mimeType, onError });
  const Viewer = getFileType(mimeType) === 'pdf' ? PdfView : ZoomableImage;

  return (
    <View style={styles.viewer}>
      {uri && (
        <Viewer
          uri={uri}
          label={name}
          onError={onError}
          style={styles.viewer}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
  });
