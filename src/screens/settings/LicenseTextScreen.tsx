import type { ReactElement } from 'react';
import { Card } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { LICENSE_TEXTS } from '../../constants/licenses.gen';
import type { ScreenProps } from '../../navigation/routes';

export function LicenseTextScreen({ route }: ScreenProps<'LicenseText'>): ReactElement {
  const { name, license, textIndex } = route.params;
  return (
    <Screen title={license}>
      <Card gap="md">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text selectable variant="caption" color="textSecondary">
          {LICENSE_TEXTS[textIndex]}
        </Text>
      </Card>
    </Screen>
  );
}
