import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { Card, Column, Row } from '../common/Layout';
import { Slider } from '../common/Slider';
import { Text } from '../common/Text';

const RADIUS_STEP_M = 100;

interface RadiusFieldProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusField({ radiusM, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { minRadiusM, maxRadiusM } = useConfig().follow;
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <Text variant="headline">{t('follows.editor.radius')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('follows.editor.dragHint')}
          </Text>
        </Column>
        <Text variant="title" color="accent">
          {formatDistance(radiusM)}
        </Text>
      </Row>
      <Slider
        label={t('follows.editor.radius')}
        value={radiusM}
        min={minRadiusM}
        max={maxRadiusM}
        step={RADIUS_STEP_M}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
