import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { fontFamilies, MAX_FONT_SCALE, radius, spacing } from '../styles/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <Row style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <RoundButton
          variant="plain"
          icon="close-circle"
          label={t('common.actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
