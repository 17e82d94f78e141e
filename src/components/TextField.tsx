import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  createStyleHook,
  fonts,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useColors,
} from '../theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Read by screen readers. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A bordered input. With `multiline` it fills the available height and scrolls. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, leading, trailing, hasError = false, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.field,
        inputProps.multiline && styles.multilineField,
        isFocused && styles.focused,
        hasError && styles.error,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        smartInsertDelete={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline ? [typography.editor, styles.multiline] : styles.singleLine,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
    },
    multilineField: { alignItems: 'stretch', flex: 1 },
    focused: { borderColor: colors.accent },
    error: { borderColor: colors.danger },
    leading: { paddingLeft: spacing.md },
    // The field's border shows the focus.
    input: { color: colors.text, flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
    // iOS misplaces the text of a single-line input that has a line height.
    singleLine: {
      fontFamily: fonts.regular,
      fontSize: 16,
      minHeight: 48,
      paddingHorizontal: 10,
      paddingVertical: spacing.sm,
    },
    multiline: { padding: spacing.lg, paddingTop: spacing.lg, textAlignVertical: 'top' },
  })
);
