import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../../src/AppProviders';
import { accountScreens } from '../../../src/navigation/groups/accountScreens';
import { Stack } from '../../../src/navigation/Stack';
import { MeScreen } from '../../../src/screens/account/MeScreen';
import { createProblem, createTestRuntime, TEST_USER } from '../../support/renderWithApp';

export const ACCOUNT_USER = {
  ...TEST_USER,
  email: 'minh.anh@quanh.test',
  invisible: false,
  hasChosenVisibility: true,
  isSuspended: false,
  levelStartXp: 0,
  nextLevelXp: 50,
};

export function createSignedInRuntime(routes = {}, userFields = {}) {
  return createTestRuntime({ user: { ...ACCOUNT_USER, ...userFields }, routes });
}

/** A handler of `PATCH /me` that accepts every change. */
export function applyProfileChanges({ body }) {
  return { ...ACCOUNT_USER, ...body };
}

export function rejectWith(status, code) {
  return () => Promise.reject(createProblem(status, code));
}

/** Renders the account routes with `route` on top. The Me screen takes the place of the tabs. */
export async function renderAccountScreens(runtime, route = undefined) {
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, ...(route ? [route] : [])];
  render(
    <AppProviders runtime={runtime}>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MeScreen} />
          {accountScreens}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
  return { getRouteName: () => navigation.getCurrentRoute().name };
}

export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function turnOnSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await flushUpdates();
}

export function findRequests(runtime, route) {
  return runtime.requests.filter((request) => request.route === route);
}
