import type { ReactElement } from 'react';
import type { HueName } from '../../constants/theme';
import type { IconName } from '../../models/icon';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface FactRowProps {
  icon: IconName;
  hue: HueName;
  title: string;
  message: string;
}

export function FactRow({ icon, hue, title, message }: FactRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconDisc icon={icon} hue={hue} />
      <Column isFlexible>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
