import type { ColorScheme } from '../../constants/theme';
import type { Locale } from '../api/generated';

/** An inline control that shows `value` and lets the user change it. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The IANA zone in which `value` is shown and entered, whatever the phone's own zone. */
  timeZone: string;
  /** The offset of `timeZone`, for text that the app formats itself. */
  utcOffsetMinutes: number;
  locale: Locale;
  scheme: ColorScheme;
  onChange: (value: Date) => void;
}
