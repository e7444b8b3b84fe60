import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="textSecondary" />
      <Column isFlexible>
        <TextField
          isBare
          label={t('map.search')}
          placeholder={t('map.search')}
          value={text}
          onChangeText={onChangeText}
          autoFocus={text === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </Column>
      {text !== '' && (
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
