import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useLocationTracking } from '../../../src/hooks/location/useLocationTracking';
import { useConnectivityTracking } from '../../../src/hooks/useConnectivityTracking';
import { worldScreens } from '../../../src/navigation/groups/worldScreens';
import { Stack } from '../../../src/navigation/Stack';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { moveNorth } from '../../support/positions';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

export const UNLOCK_ROUTE = 'POST /checkpoints/.+/unlock';

export function createCheckpoint(fields = {}) {
  return {
    ...moveNorth(0),
    id: 'checkpoint-1',
    order: 1,
    radiusM: 40,
    state: 'next',
    title: 'The stage door',
    story: 'The letter smells of greasepaint.',
    hint: null,
    hasReward: false,
    puzzle: { type: 'choice', prompt: 'What is performed inside?', options: ['Puppets', 'Opera'] },
    ...fields,
  };
}

export function createWorld(fields = {}) {
  const checkpoints = fields.checkpoints ?? [createCheckpoint()];
  return {
    id: 'world-1',
    title: 'A Letter for Lan',
    description: '',
    locale: 'en',
    status: 'published',
    coverUrl: null,
    creator: null,
    epilogue: null,
    routeLengthM: 400,
    durationMinutes: 20,
    checkpointCount: checkpoints.length,
    createdAt: '2027-01-10T10:00:00Z',
    progress: { unlockedCheckpointIds: [], completedAt: null },
    checkpoints,
    ...fields,
  };
}

/** Renders the World routes, opened at `routeName`, and returns the runtime. */
export function renderWorld({ routes, routeName = 'World', device = {}, user = TEST_USER }) {
  const runtime = createTestRuntime({
    user,
    routes: {
      'GET /config': () => DEFAULT_CONFIG,
      'GET /pins/hazards': () => ({ items: [] }),
      'GET /wallet': () => ({ items: [] }),
      ...routes,
    },
  });
  runtime.device.state.setState(device);

  function EntryScreen({ navigation }) {
    useConnectivityTracking();
    useLocationTracking();
    useEffect(() => navigation.navigate(routeName, { worldId: 'world-1' }), [navigation]);
    return null;
  }

  renderWithApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EntryScreen} />
      {worldScreens}
    </Stack.Navigator>,
    runtime,
  );
  return runtime;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function submitOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Unlock');
}
