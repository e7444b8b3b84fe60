import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_STYLES, PLACE_TYPES } from '../../constants/places';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlaceType } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PlaceTypePickerProps {
  value: PlaceType;
  onChange: (type: PlaceType) => void;
}

export function PlaceTypePicker({ value, onChange }: PlaceTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getHue } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={t('places.add.type')}
      align="flex-start"
      gap="xs"
      style={styles.picker}
    >
      {PLACE_TYPES.map((type) => {
        const isSelected = type === value;
        const borderColor = isSelected ? getHue(PLACE_STYLES[type].hue).solid : colors.surface;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor }]}>
              <IconDisc {...PLACE_STYLES[type]} size={SIZES.touchTarget} isSolid={isSelected} />
            </View>
            <Text variant="label" isCentered>
              {t(type === 'other' ? 'places.add.otherType' : `places.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  option: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.round },
});
