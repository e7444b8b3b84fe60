import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FLOOD_DEPTHS } from '../../constants/floodArtwork';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { FloodDepth } from '../../services/api/generated';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FloodDepthPicture } from './FloodDepthPicture';

const PICTURE_SIZE = 60;

interface FloodDepthPickerProps {
  value: FloodDepth | null;
  onChange: (depth: FloodDepth) => void;
}

/** Four pictures in a row, for a card. The caller shows the heading, `hazards.depthQuestion`. */
export function FloodDepthPicker({ value, onChange }: FloodDepthPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('hazards.depthQuestion')} align="flex-start" gap="xs">
      {FLOOD_DEPTHS.map((depth) => {
        const isSelected = depth === value;
        return (
          <Touchable
            key={depth}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`hazards.depths.${depth}.title`)}
            onPress={() => onChange(depth)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
              <FloodDepthPicture depth={depth} size={PICTURE_SIZE} />
            </View>
            <Text variant="label" color={isSelected ? 'accent' : 'text'} isCentered>
              {t(`hazards.depths.${depth}.label`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.card + 3 },
});
