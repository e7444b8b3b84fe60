import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface AnswerRowProps {
  label: string;
  leading: ReactNode;
  onRemove?: () => void;
  children: ReactNode;
}

/** An option of a multiple-choice puzzle, or an accepted answer of a text puzzle. */
export function AnswerRow({ label, leading, onRemove, children }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.row}>
      <Column align="center" style={styles.leading}>
        {leading}
      </Column>
      <Column isFlexible>{children}</Column>
      {onRemove && (
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          label={t('studio.puzzle.remove', { label })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

export function AddAnswerRow({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <AnswerRow label={label} leading={<Icon name="plus" color="accent" />}>
        <Text color="accent">{label}</Text>
      </AnswerRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, padding: SPACING.xs },
  leading: { width: SIZES.touchTarget },
});
