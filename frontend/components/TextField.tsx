import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { fontFamilies, MAX_FONT_SCALE, radius, spacing, typography } from '../styles/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column } from './Flex';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Marks the field without a message, for an error that several fields share. */
  isInvalid?: boolean;
  hint?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isInvalid = !!error,
  hint,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, tones, isDark } = useTheme();
  const { fontSize } = typography[useIsNarrowScreen() ? 'small' : 'body'];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <View style={[styles.field, isFocused && styles.focusedField, isInvalid && styles.invalidField]}>
        <AppText aria-hidden variant="caption" tone="neutral" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={tones.action.main}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize },
            !inputProps.value && styles.emptyInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="neutral" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  focusedField: { borderColor: tones.action.main },
  invalidField: { borderColor: tones.danger.main },
  // The input lies under the label, so that the whole field is the touch target.
  label: { position: 'absolute', top: 5, left: 10, right: 10, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingTop: 23,
    paddingBottom: 5,
    paddingHorizontal: 10,
    color: colors.text,
    fontFamily: fontFamilies.semibold,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontFamily: fontFamilies.regular },
  multilineInput: { minHeight: 96, textAlignVertical: 'top', fontFamily: fontFamilies.regular },
  accessory: { paddingRight: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
}));
