import { fireEvent, screen } from '@testing-library/react-native';
import { AnswerList } from '../../../src/components/studio/AnswerList';
import { advanceTime } from '../../support/interactions';
import { renderWithApp } from '../../support/renderWithApp';
import { createTestCheckpoint } from '../../support/worldDrafts';

it('takes the first answer of a text puzzle that was saved with none', async () => {
  const checkpoint = createTestCheckpoint({ puzzleType: 'text', answers: [] });
  const onChange = jest.fn();
  renderWithApp(<AnswerList checkpoint={checkpoint} getError={jest.fn()} onChange={onChange} />);
  await advanceTime(0);

  fireEvent.changeText(screen.getByLabelText('Answer 1'), 'Đức Bà');

  expect(onChange).toHaveBeenCalledWith({ answers: ['Đức Bà'] });
});
