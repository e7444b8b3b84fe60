import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { Pin } from '../../services/api/generated';
import { findEventTimeError } from '../../services/posting/eventTime';
import type { PinFormValues } from '../../services/posting/pinForm';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { DateTimeField } from './DateTimeField';

interface EventTimeFieldProps {
  form: UseFormReturn<PinFormValues>;
  /** The posted pin that the form edits. */
  pin?: Pin;
}

export function EventTimeField({
  form: { control, setValue },
  pin,
}: EventTimeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const config = useConfig();
  const { formatDuration } = useFormatter();

  function findError({ category, eventAt }: PinFormValues): string | undefined {
    if (!category) return;
    const now = clock.now();
    const createdAt = pin ? Date.parse(pin.createdAt) : now;
    const error = findEventTimeError({ category, eventAt, createdAt }, config, now);
    if (error)
      return t(`posting.eventTimeErrors.${error.code}`, {
        duration: formatDuration(error.limitMs),
      });
  }

  const { field, fieldState } = useController({
    control,
    name: 'eventAt',
    rules: { validate: (_eventAt, values) => findError(values) },
  });
  const setEventAt = (eventAt: string | null): void =>
    setValue('eventAt', eventAt, { shouldDirty: true, shouldValidate: true });

  if (field.value === null) return null;
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Column isFlexible>
        <DateTimeField
          label={t('posting.startsAt')}
          mode="datetime"
          value={new Date(field.value)}
          error={fieldState.error?.message}
          onChange={(date) => setEventAt(date.toISOString())}
        />
      </Column>
      <IconButton
        icon="close"
        label={t('posting.removeTime')}
        variant="plain"
        color="textSecondary"
        onPress={() => setEventAt(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md, paddingVertical: SPACING.xs },
});
