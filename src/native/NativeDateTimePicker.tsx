import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../constants/theme';
import type { DateTimePickerProps } from '../services/device/DateTimePickerProps';
import { toIsoDate, toIsoTime } from '../utils/isoDate';

const IOS_LOCALES = { en: 'en-GB', vi: 'vi-VN' };

/** Android has no inline picker and no combined mode, so one button opens each system dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, minimumDate, maximumDate, timeZone, scheme, onChange } = props;
  const { fill, separator, text } = COLORS[scheme];
  const dialogModes = mode === 'date' ? (['date'] as const) : (['date', 'time'] as const);
  const buttonLabels = {
    date: format(parseISO(toIsoDate(value, props.utcOffsetMinutes)), 'd/M/yyyy'),
    time: toIsoTime(value, props.utcOffsetMinutes),
  };

  function openDialog(dialogMode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <View style={styles.row}>
      {dialogModes.map((dialogMode) => (
        <Pressable
          key={dialogMode}
          role="button"
          accessibilityHint={label}
          onPress={() => openDialog(dialogMode)}
          style={({ pressed }) => [styles.button, { backgroundColor: pressed ? separator : fill }]}
        >
          <Text style={[TYPOGRAPHY.control, { color: text }]}>{buttonLabels[dialogMode]}</Text>
        </Pressable>
      ))}
    </View>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDateTimePicker {...props} />;
  const { label, mode, value, minimumDate, maximumDate, timeZone, locale, scheme, onChange } =
    props;
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
  },
});
