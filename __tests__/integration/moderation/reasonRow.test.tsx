import { screen } from '@testing-library/react-native';
import { ReasonRow } from '../../../src/components/moderation/ReasonRow';
import { renderWithApp } from '../../support/renderWithApp';

async function renderRow(reporterAccountAgesDays) {
  renderWithApp(
    <ReasonRow summary={{ reason: 'spam', reportCount: 2, reporterAccountAgesDays }} />,
  );
  await screen.findByText('Spam or scam');
}

it.each([
  [[0], 'Reporter joined less than a day ago'],
  [[1], 'Reporter joined 1 day ago'],
  [[3, 103], 'Reporters joined 3 and 103 days ago'],
  [[3, 28, 228], 'Reporters joined 3, 28 and 228 days ago'],
])('describes account ages of %j days as "%s"', async (agesDays, expectedText) => {
  await renderRow(agesDays);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows no ages when every reporter has deleted their account', async () => {
  await renderRow([]);

  expect(screen.queryByText(/joined/)).toBeNull();
});
