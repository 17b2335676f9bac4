import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function WebView({ url, title, onLoad, style }) {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        src={url}
        title={title}
        onLoad={() => onLoad?.()}
        style={FRAME_STYLE}
      />
    </View>
  );
}
