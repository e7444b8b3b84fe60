import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { PRIVATE_ZONE_RULES, type PrivateZone } from '../../services/privateZones/privateZones';
import { FormTextField } from '../common/FormTextField';
import { Card, Column, Row, Separator } from '../common/Layout';
import { Slider } from '../common/Slider';
import { Text } from '../common/Text';

interface PrivateZoneFieldsProps {
  control: Control<Pick<PrivateZone, 'name' | 'radiusM'>>;
  onRadiusChange: (radiusM: number) => void;
}

export function PrivateZoneFields({
  control,
  onRadiusChange,
}: PrivateZoneFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const radiusM = useWatch({ control, name: 'radiusM' });
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="md">
        <Text color="textSecondary">{t('privateZones.name')}</Text>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="name"
            label={t('privateZones.name')}
            placeholder={t('privateZones.namePlaceholder')}
            minLength={1}
            maxLength={PRIVATE_ZONE_RULES.maxNameLength}
            isBare
          />
        </Column>
      </Row>
      <Separator />
      <Row justify="space-between" style={styles.radius}>
        <Text color="textSecondary">{t('privateZones.radius')}</Text>
        <Text variant="headline">{formatDistance(radiusM)}</Text>
      </Row>
      <Slider
        label={t('privateZones.radius')}
        value={radiusM}
        min={PRIVATE_ZONE_RULES.minRadiusM}
        max={PRIVATE_ZONE_RULES.maxRadiusM}
        step={PRIVATE_ZONE_RULES.radiusStepM}
        onChange={onRadiusChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  radius: { paddingTop: SPACING.sm },
});
