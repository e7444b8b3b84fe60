import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem, TEST_USER } from '../../support/renderWithApp';
import { createWorld, renderWorld } from './renderWorld';

it('does not let a hidden World be played', async () => {
  renderWorld({ routes: { 'GET /worlds/world-1': () => createWorld({ status: 'hidden' }) } });

  expect(await screen.findByRole('button', { name: 'Not open right now' })).toBeDisabled();
});

it('says that a deleted World is gone', async () => {
  renderWorld({
    routes: { 'GET /worlds/world-1': () => Promise.reject(createProblem(404, 'not_found')) },
  });

  expect(await screen.findByText('This is no longer here.')).toBeOnTheScreen();
});

it('lets a moderator feature the World', async () => {
  const createAction = jest.fn();
  renderWorld({
    user: { ...TEST_USER, role: 'moderator' },
    routes: {
      'GET /worlds/world-1': () => createWorld({ isFeatured: false }),
      'POST /moderation/actions': createAction,
    },
  });

  fireEvent(await screen.findByLabelText('Feature this World'), 'valueChange', true);

  await waitFor(() => expect(createAction).toHaveBeenCalled());
  expect(createAction.mock.calls[0][0].body).toMatchObject({
    action: 'feature',
    targetId: 'world-1',
  });
});
