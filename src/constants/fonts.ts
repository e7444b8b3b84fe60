import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import boldFont from '../../assets/fonts/BeVietnamPro-Bold.ttf';
import mediumFont from '../../assets/fonts/BeVietnamPro-Medium.ttf';
import regularFont from '../../assets/fonts/BeVietnamPro-Regular.ttf';
import semiboldFont from '../../assets/fonts/BeVietnamPro-SemiBold.ttf';
import { FONTS } from './theme';

export const FONT_ASSETS: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  [FONTS.regular]: regularFont,
  [FONTS.medium]: mediumFont,
  [FONTS.semibold]: semiboldFont,
  [FONTS.bold]: boldFont,
};
