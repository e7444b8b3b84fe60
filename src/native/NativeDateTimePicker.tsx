import { tz } from '@date-fns/tz';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/common/Button';
import { Row } from '../components/common/Layout';
import { COLORS } from '../constants/theme';
import type { DateTimePickerProps } from '../services/device/DateTimePickerProps';

const IOS_LOCALES = { en: 'en-GB', vi: 'vi-VN' };
const ANDROID_FORMATS = { date: 'd/M/yyyy', time: 'HH:mm' };

/** Android has no inline picker and no combined mode, so one button opens each system dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, timeZone, onChange } = props;
  const dialogModes = mode === 'date' ? (['date'] as const) : (['date', 'time'] as const);
  return (
    <Row>
      {dialogModes.map((dialogMode) => (
        <Button
          key={dialogMode}
          label={format(value, ANDROID_FORMATS[dialogMode], { in: tz(timeZone) })}
          variant="neutral"
          isCompact
          onPress={() =>
            DateTimePickerAndroid.open({
              mode: dialogMode,
              value,
              minimumDate,
              maximumDate,
              timeZoneName: timeZone,
              is24Hour: true,
              onValueChange: (_event, date) => onChange(date),
            })
          }
        />
      ))}
    </Row>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDateTimePicker {...props} />;
  const { label, timeZone, locale, scheme, onChange, ...pickerProps } = props;
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      timeZoneName={timeZone}
      locale={IOS_LOCALES[locale]}
      themeVariant={scheme}
      accentColor={COLORS[scheme].accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
