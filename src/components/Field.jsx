import { Column } from './Column';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The layout of a form control: `label` above, and `error` or else `hint` below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <Column gap="sm" style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
