import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import type { DateTimePickerProps } from '../../src/services/device/DateTimePickerProps';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};
const DATE_PATTERNS = { en: 'd MMM yyyy', vi: 'd/M/yyyy' };
const TIME_PATTERN = 'HH:mm';
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/**
 * A date input formats its value in the browser's locale, not the app's. So the input is
 * transparent, over labels like those of a phone's picker.
 */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, minimumDate, maximumDate, timeZone, locale, scheme, onChange } =
    props;
  const { type, pattern } = INPUTS[mode];
  const { fill, text } = COLORS[scheme];
  const options = { in: tz(timeZone) };
  const labelPatterns = [DATE_PATTERNS[locale], ...(mode === 'datetime' ? [TIME_PATTERN] : [])];
  return (
    <View style={styles.row}>
      {labelPatterns.map((labelPattern) => (
        <View key={labelPattern} aria-hidden style={[styles.label, { backgroundColor: fill }]}>
          <Text style={[TYPOGRAPHY.control, { color: text }]}>
            {format(value, labelPattern, options)}
          </Text>
        </View>
      ))}
      <input
        aria-label={label}
        type={type}
        value={format(value, pattern, options)}
        min={minimumDate && format(minimumDate, pattern, options)}
        max={maximumDate && format(maximumDate, pattern, options)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          const date = parse(target.value, pattern, value, options);
          if (isValid(date)) onChange(new Date(date.getTime()));
        }}
        style={{ ...INPUT_STYLE, colorScheme: scheme }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
  },
});
