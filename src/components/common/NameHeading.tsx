import type { ReactElement } from 'react';
import { countCharacters } from '../../utils/text';
import { Text } from './Text';

const MAX_DISPLAY_LENGTH = 24;

/** The name of a place, an area or a community. A long one is set smaller, to leave room for the pins. */
export function NameHeading({ name }: { name: string }): ReactElement {
  return (
    <Text role="heading" variant={countCharacters(name) > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>
      {name}
    </Text>
  );
}
