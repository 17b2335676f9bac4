import { Column } from './Column';
import { Logo } from './Logo';
import { Spinner } from './Spinner';

/** The loading state before the app knows which screen to show. */
export function StartupIndicator() {
  return (
    <Column flex={1} gap="xxl" align="center" justify="center">
      <Logo size={72} />
      <Spinner />
    </Column>
  );
}
