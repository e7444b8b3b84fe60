import type { LocationPurpose } from '../../hooks/location/useLocationGate';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { LocationHelpScreen } from '../../screens/location/LocationHelpScreen';
import { LocationIntroScreen } from '../../screens/onboarding/LocationIntroScreen';
import { TourScreen } from '../../screens/onboarding/TourScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { CityScreen } from '../../screens/settings/CityScreen';
import { LegalScreen } from '../../screens/settings/LegalScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { LicenseTextScreen } from '../../screens/settings/LicenseTextScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type AccountRoutes = {
  Onboarding: undefined;
  OnboardingTour: undefined;
  OnboardingLocation: undefined;
  OnboardingCity: undefined;
  SignIn: { email?: string; code?: string } | undefined;
  LocationHelp: { purpose: LocationPurpose };
  EditProfile: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  City: undefined;
  Legal: { document: 'privacy' | 'terms' };
  Licenses: undefined;
  LicenseText: { name: string; license: string; textIndex: number };
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={WelcomeScreen} />
    <Stack.Screen name="OnboardingTour" component={TourScreen} />
    <Stack.Screen name="OnboardingLocation" component={LocationIntroScreen} />
    <Stack.Screen name="OnboardingCity" component={CityScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="LocationHelp" component={LocationHelpScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="City" component={CityScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
  </Stack.Group>
);
