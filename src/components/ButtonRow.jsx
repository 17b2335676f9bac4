import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

const MIN_BUTTON_WIDTH = 116;

/** Buttons of equal width side by side. They stack when the font scale leaves no room. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * fontScale,
  };

  return (
    <Row wrap>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={cellStyle}>
          {button}
        </View>
      ))}
    </Row>
  );
}
