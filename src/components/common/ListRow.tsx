import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SIZES, SPACING, type HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icon';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SETTINGS_ICON_SIZE = 30;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A settings-style square icon. For anything else, pass `leading`. */
  icon?: IconName;
  hue?: HueName;
  /** Makes it a content row, with a stronger title. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Makes it one of a set of choices, with a check mark when true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  hue = 'gray',
  leading,
  value,
  trailing,
  isSelected,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isChoice && !isDestructive;
  const content = (
    <>
      {icon ? (
        <IconDisc icon={icon} hue={hue} size={SETTINGS_ICON_SIZE} isSolid isSquare />
      ) : (
        leading
      )}
      <Column isFlexible>
        <Text
          variant={leading ? 'rowTitle' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value !== undefined && (
        <Text variant="control" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'hue'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors, getHue } = useTheme();
  const trackColor = { true: getHue('green').solid, false: colors.separator };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onColor}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
