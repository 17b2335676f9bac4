import { useWindowDimensions } from 'react-native';

import { typography } from '../theme';
import { Icon } from './Icon';

/** An `Icon` centred on the first line of the `variant` text beside it, at any font scale. */
export function FirstLineIcon({ variant, ...iconProps }) {
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography[variant].lineHeight * fontScale;

  return (
    <Icon
      style={{ minHeight: lineHeight, justifyContent: 'center' }}
      {...iconProps}
    />
  );
}
