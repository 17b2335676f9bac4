import { Text } from './Text';

/** A screen's headline. The phrase between asterisks is gold italic: `What *happened?*`. */
export function Headline({ children, ...textProps }) {
  const [prefix, emphasis, suffix] = children.split('*');

  return (
    <Text role="heading" variant="headline" {...textProps}>
      {prefix}
      {emphasis ? (
        <Text variant="headline" color="accentText" weight="semiBoldItalic">
          {emphasis}
        </Text>
      ) : null}
      {suffix}
    </Text>
  );
}
