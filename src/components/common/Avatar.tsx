import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HUES, RADII, type HueName } from '../../constants/theme';
import { selectVariant, type Variants } from '../../utils/variants';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

const AVATAR_HUES: Variants<HueName> = ['pink', 'indigo', 'purple', 'blue', 'red', 'brown'];

interface AvatarProps {
  /** Null for a former explorer; a null `displayName` for an anonymous author. */
  person: { displayName: string | null; avatarUrl: string | null } | null;
  size?: number;
}

export function Avatar({ person, size = 36 }: AvatarProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: RADII.round };
  if (person?.avatarUrl)
    return <Image aria-hidden alt="" source={person.avatarUrl} style={shape} />;
  if (!person?.displayName) return <IconDisc icon="account" hue="gray" size={size} />;

  const [initial] = Array.from(person.displayName);
  const { solid } = HUES[selectVariant(AVATAR_HUES, person.displayName)];
  return (
    <View
      aria-hidden
      style={[shape, { backgroundColor: solid, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Text
        variant="headline"
        color="onColor"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}
