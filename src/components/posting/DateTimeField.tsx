import type { ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCity } from '../../hooks/useConfig';
import { useLocale } from '../../hooks/useFormatter';
import type { DateTimePickerProps } from '../../services/device/DateTimePickerProps';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface DateTimeFieldProps extends Omit<
  DateTimePickerProps,
  'timeZone' | 'utcOffsetMinutes' | 'locale' | 'scheme'
> {
  error?: string;
}

/** A labelled date, or date and time, in the city's time zone. It draws no background. */
export function DateTimeField({ error, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useRuntime().services;
  const { timeZone, utcOffsetMinutes } = useCity();
  const locale = useLocale();
  const { scheme } = useTheme();
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <Text>{pickerProps.label}</Text>
        <DateTimePicker
          {...pickerProps}
          timeZone={timeZone}
          utcOffsetMinutes={utcOffsetMinutes}
          locale={locale}
          scheme={scheme}
        />
      </Row>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}
