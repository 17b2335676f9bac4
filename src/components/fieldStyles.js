import { StyleSheet } from 'react-native';

import { radii, sizes } from '../theme';

/** The outline that text, code and select fields share. */
export const createFieldStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.field,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 3px ${colors.accentSurface}`,
    },
    invalid: { borderColor: colors.danger },
    readOnly: {
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
  });
