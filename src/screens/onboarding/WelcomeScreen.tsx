import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PageDots } from '../../components/onboarding/PageDots';
import { PinCallout } from '../../components/onboarding/PinCallout';
import { Scene, SceneItem } from '../../components/onboarding/Scene';
import { Skyline } from '../../components/onboarding/Skyline';
import { Wordmark } from '../../components/onboarding/Wordmark';
import { PinMarker } from '../../components/pins/PinMarker';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header="none"
      hero={
        <Scene background={<Skyline />}>
          <SceneItem left="36%" top="15%" order={1}>
            <PinCallout
              category="food"
              {...t('onboarding.examples.food', { returnObjects: true })}
            />
          </SceneItem>
          <SceneItem left="64%" top="36%" order={2}>
            <PinCallout
              category="flooding"
              {...t('onboarding.examples.flooding', { returnObjects: true })}
            />
          </SceneItem>
          <SceneItem left="12%" top="56%" order={3}>
            <PinMarker category="event" freshness={0.8} size={42} />
          </SceneItem>
          <SceneItem left="86%" top="62%" order={4}>
            <PinMarker category="deal" freshness={0.6} />
          </SceneItem>
        </Scene>
      }
      footer={
        <>
          <PageDots page={1} />
          <Button
            label={t('onboarding.welcome.start')}
            onPress={() => navigation.navigate('OnboardingTour')}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.brand}>
        <Wordmark size={48} />
        <Text color="textSecondary" isCentered>
          {t('onboarding.welcome.tagline')}
        </Text>
      </Column>
      <LanguageControl />
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { paddingVertical: SPACING.sm } });
