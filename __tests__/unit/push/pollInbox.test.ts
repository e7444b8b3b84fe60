import { pollInbox } from '../../../src/services/push/pollInbox';
import { showNotificationOnce } from '../../../src/services/push/showNotificationOnce';
import { createTestRuntime } from '../../support/renderWithApp';
import { buildNotification, buildPage } from '../../support/socialFactory';

const NOW = Date.parse('2027-01-10T12:00:00Z');

function createInbox(items) {
  const { services, client } = createTestRuntime({
    routes: { 'GET /notifications': () => buildPage(items) },
  });
  services.push.state.setState({ permission: 'granted' });
  return {
    services,
    poll: () => pollInbox(services, client, NOW),
    getShownIds: () => services.push.state.getState().messages.map((item) => item.notificationId),
  };
}

it('shows the five newest items, oldest first', async () => {
  const inbox = createInbox(['7', '6', '5', '4', '3', '2'].map((id) => buildNotification({ id })));

  await inbox.poll();

  expect(inbox.getShownIds()).toEqual(['3', '4', '5', '6', '7']);
});

it.each([
  ['was read', { readAt: '2027-01-10T11:00:00Z' }],
  ['refers to an expired pin', { pinExpiresAt: '2027-01-10T12:00:00Z' }],
])('skips an item that %s', async (_name, fields) => {
  const inbox = createInbox([buildNotification(fields)]);

  await inbox.poll();

  expect(inbox.getShownIds()).toEqual([]);
});

it('skips an item that the event stream already showed', async () => {
  const inbox = createInbox([buildNotification()]);
  await showNotificationOnce(inbox.services, { notificationId: 'notification-1' });

  await inbox.poll();

  expect(inbox.getShownIds()).toEqual(['notification-1']);
});
