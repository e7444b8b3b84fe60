import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NotificationSettingsScreen } from '../../../src/screens/notifications/NotificationSettingsScreen';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';
import { buildPage } from '../../support/socialFactory';

const SETTINGS = { areas: true, comments: true };

function renderSettings({ permission = 'granted', handleUpdate = jest.fn() } = {}) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /follows': () => buildPage(),
      'GET /me/notification-settings': () => SETTINGS,
      'PATCH /me/notification-settings': handleUpdate,
    },
  });
  runtime.services.push.state.setState({ permission });
  renderWithApp(<NotificationSettingsScreen />, runtime);
  return runtime;
}

it('saves only the switch that changed', async () => {
  const handleUpdate = jest.fn(({ body }) => ({ ...SETTINGS, ...body }));
  renderSettings({ handleUpdate });

  fireEvent(await screen.findByLabelText('Comments on my pins'), 'valueChange', false);

  await waitFor(() => expect(handleUpdate.mock.lastCall[0].body).toEqual({ comments: false }));
});

it('requests an undetermined permission', async () => {
  renderSettings({ permission: 'undetermined' });

  fireEvent.press(await screen.findByText('Turn on notifications'));

  expect(await screen.findByText('Notifications are on')).toBeTruthy();
});

it("opens the system's settings for a denied permission", async () => {
  const { services } = renderSettings({ permission: 'denied' });

  fireEvent.press(await screen.findByText('Open settings'));

  expect(services.system.calls.getState()).toMatchObject([{ method: 'openSettings' }]);
});
