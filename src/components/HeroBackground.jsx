import { LinearGradient } from 'expo-linear-gradient';

import { gradients, ThemeProvider } from '../theme';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };

/** A view filled with the navy gradient. Its children use the dark theme. */
export function HeroBackground({ children, ...viewProps }) {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={GRADIENT_START}
      end={GRADIENT_END}
      {...viewProps}
    >
      <ThemeProvider mode="dark">{children}</ThemeProvider>
    </LinearGradient>
  );
}
