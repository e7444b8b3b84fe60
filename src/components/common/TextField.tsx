import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { countCharacters } from '../../utils/text';
import { Column, Row } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';

/** The counter appears once this share of `maxLength` is used. */
const COUNTER_THRESHOLD = 0.5;

export interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Shown as a counter. Typing is never cut off, because rewriting the text breaks Telex input. */
  maxLength?: number;
  hint?: string;
  error?: string;
  /** Without a box or a visible label, for a field that sits on a card with its placeholder. */
  isBare?: boolean;
}

export function TextField({
  label,
  value,
  maxLength,
  hint,
  error,
  isBare,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(value);
  const hasCounter = maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD;
  const borderColor = error ? colors.danger : isFocused ? colors.accent : colors.surface;
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {!isBare && (
        <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.note}>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        value={value}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...props}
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
          { color: colors.text },
          !isBare && [styles.box, { backgroundColor: colors.surface, borderColor }],
          props.multiline && (isBare ? styles.bareMultiline : styles.multiline),
          style,
        ]}
      />
      {(note !== undefined || hasCounter) && (
        <Row align="flex-start" style={!isBare && styles.note}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {note}
          </Text>
          {hasCounter && (
            <Text
              variant="caption"
              color={length > maxLength ? 'danger' : 'textSecondary'}
            >{`${length}/${maxLength}`}</Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it shifts the text of a single-line field.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: SIZES.touchTarget,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1.5,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  bareMultiline: { minHeight: 64, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  note: { paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
