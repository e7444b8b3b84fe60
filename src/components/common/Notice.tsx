import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'accentFill', accent: 'accent', ink: 'text' },
  warning: { fill: 'warning', accent: 'onWarning', ink: 'onWarning' },
  danger: { fill: 'dangerFill', accent: 'danger', ink: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** A banner inside a screen: offline, a warning, a failed save. */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  onPress,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, accent, ink } = TONES[tone];
  const style = [styles.notice, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <Icon name={icon} color={accent} size={24} />
      <Column isFlexible>
        <Text variant="captionStrong" color={ink} style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={ink}>
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-right" color={accent} />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'info' ? undefined : 'alert'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  title: { fontSize: 14, lineHeight: 20 },
});
