import type { LocationPurpose } from '../../hooks/location/useLocationGate';
import { Stack } from '../Stack';

export type AccountRoutes = {
  Onboarding: undefined;
  SignIn: { email?: string; code?: string } | undefined;
  LocationHelp: { purpose: LocationPurpose };
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
