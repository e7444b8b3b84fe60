import { fireEvent, screen } from '@testing-library/react-native';
import { Stack } from '../../../src/navigation/Stack';
import { CommentsScreen } from '../../../src/screens/comments/CommentsScreen';
import { advanceTime, pressButton } from '../../support/interactions';
import { buildPin, NOW } from '../../support/pinFixtures';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';
import { buildPage } from '../../support/socialFactory';

const OWN_COMMENT = {
  id: 'comment-1',
  authorId: TEST_USER.id,
  author: TEST_USER,
  body: 'Still deep by the market',
  createdAt: '2027-01-08T09:50:00Z',
  isMine: true,
};

async function renderComments(routes) {
  jest.setSystemTime(NOW);
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: {
      'GET /pins/pin-1': () => buildPin(),
      'GET .*/comments': () => buildPage(),
      ...routes,
    },
  });
  renderWithApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Comments" component={CommentsScreen} initialParams={{ pinId: 'pin-1' }} />
    </Stack.Navigator>,
    runtime,
  );
  await screen.findByLabelText('Your comment');
  await advanceTime(100);
}

const typeComment = (text) => fireEvent.changeText(screen.getByLabelText('Your comment'), text);

it('removes a deleted comment from the list', async () => {
  const comments = [OWN_COMMENT];
  await renderComments({
    'GET .*/comments': () => buildPage([...comments]),
    'DELETE /comments/comment-1': () => void comments.pop(),
  });
  await pressButton('Delete comment');
  await pressButton('Delete');
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('keeps the text that was typed while a comment was sent', async () => {
  await renderComments({
    'POST .*/comments': () => new Promise((resolve) => setTimeout(resolve, 2000, OWN_COMMENT)),
  });
  typeComment('Still deep.');
  await pressButton('Send');
  typeComment('Still deep. Take Pasteur');
  await advanceTime(2000);
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Take Pasteur');
});
