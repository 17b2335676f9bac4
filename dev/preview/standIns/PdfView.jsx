import { View } from 'react-native';

export function PdfView({ uri, label, style }) {
  return (
    <View style={style}>
      <iframe
        title={label}
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
