import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { MAX_FONT_SCALE } from '../common/Text';
import { TextField, type TextFieldProps } from '../common/TextField';

/** Above this factor the placeholder is cut off on a phone that is 360 points wide. */
export const MAX_PLACEHOLDER_FONT_SCALE = 1.1;

type SearchInputProps = Pick<TextFieldProps, 'ref' | 'label' | 'value' | 'onFocus' | 'onBlur'> & {
  onChangeText: (text: string) => void;
};

/** A capsule-shaped field with a clear button. `label` is also its placeholder. */
export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, value, onChangeText } = props;
  return (
    <Row style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="textSecondary" />
      <Column isFlexible>
        <TextField
          {...props}
          isBare
          maxFontSizeMultiplier={value === '' ? MAX_PLACEHOLDER_FONT_SCALE : MAX_FONT_SCALE}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </Column>
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="backspace"
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADII.round },
});
