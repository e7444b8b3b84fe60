import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import type { DateTimePickerProps } from '../../src/services/device/DateTimePickerProps';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, minimumDate, maximumDate, timeZone, scheme, onChange } = props;
  const { type, pattern } = INPUTS[mode];
  const options = { in: tz(timeZone) };
  return (
    <input
      aria-label={label}
      type={type}
      value={format(value, pattern, options)}
      min={minimumDate && format(minimumDate, pattern, options)}
      max={maximumDate && format(maximumDate, pattern, options)}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value, options);
        if (isValid(date)) onChange(new Date(date.getTime()));
      }}
      style={{
        height: SIZES.touchTarget,
        padding: `0 ${SPACING.sm}px`,
        border: 'none',
        borderRadius: RADII.small,
        background: COLORS[scheme].fill,
        color: COLORS[scheme].text,
        colorScheme: scheme,
        fontFamily: TYPOGRAPHY.control.fontFamily,
        fontSize: TYPOGRAPHY.control.fontSize,
      }}
    />
  );
}
