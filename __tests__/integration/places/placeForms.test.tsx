import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { createProblem } from '../../support/renderWithApp';
import { renderPosting } from '../posting/renderPosting';

const BLOCKED_WORD_MESSAGE = "Some of these words aren't allowed here.";

function rejectBlockedWord(field) {
  const error = createProblem(422, 'text_not_allowed');
  error.response.data.fields = [field];
  return Promise.reject(error);
}

async function changeField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(500);
}

describe('Add a place', () => {
  async function renderDetails(routes = {}) {
    await renderPosting('AddPlace', {
      params: { name: 'Xôi Gà 46' },
      routes: { 'GET /places/duplicates': () => ({ items: [] }), ...routes },
    });
    await pressButton('Use this spot');
  }

  it('returns from moving the point to the details, with their text', async () => {
    await renderDetails();
    await changeField('Name', 'Xôi Gà 48');
    await pressButton('Move');
    await pressButton('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Xôi Gà 48');
  });

  it('shows the reason for a refused name', async () => {
    await renderDetails({ 'POST /places': () => rejectBlockedWord('name') });
    await pressButton('Add place');
    expect(screen.getByText(BLOCKED_WORD_MESSAGE)).toBeOnTheScreen();
  });

  it('clears the reason when the name changes', async () => {
    await renderDetails({ 'POST /places': () => rejectBlockedWord('name') });
    await pressButton('Add place');
    await changeField('Name', 'Xôi Gà 48');
    expect(screen.queryByText(BLOCKED_WORD_MESSAGE)).toBeNull();
  });

  it('shows a failure that names no field', async () => {
    await renderDetails({
      'POST /places': () => Promise.reject(createProblem(422, 'distance_exceeded')),
    });
    await pressButton('Add place');
    expect(screen.getByText("You're too far from that spot.")).toBeOnTheScreen();
  });
});

describe('Add a memory', () => {
  async function submitMemory(createMemory) {
    await renderPosting('AddMemory', {
      params: { place: { id: 'place-1', name: 'Ben Thanh Market', type: 'market' } },
      routes: { 'POST /places/place-1/memories': createMemory },
    });
    await changeField('Your memory', 'My first bowl of chè');
    await pressButton('Share memory');
  }

  it('shows the reason for a refused text', async () => {
    await submitMemory(() => rejectBlockedWord('text'));
    expect(screen.getByText(BLOCKED_WORD_MESSAGE)).toBeOnTheScreen();
  });

  it('clears the reason when the text changes', async () => {
    await submitMemory(() => rejectBlockedWord('text'));
    await changeField('Your memory', 'My second bowl of chè');
    expect(screen.queryByText(BLOCKED_WORD_MESSAGE)).toBeNull();
  });

  it('shows a failure that names no field', async () => {
    await submitMemory(() => Promise.reject(createProblem(404, 'not_found')));
    expect(screen.getByText('This is no longer here.')).toBeOnTheScreen();
  });
});
