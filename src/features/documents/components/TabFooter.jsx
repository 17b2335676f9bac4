import { View } from 'react-native';

import { ScreenFooter, useBottomInsets } from '../../../components';

/** A `ScreenFooter` inside a screen's content: it extends over the content's safe area margin. */
export function TabFooter({ children }) {
  const { safeAreaInset } = useBottomInsets();

  return (
    <View style={{ marginBottom: -safeAreaInset }}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  );
}
