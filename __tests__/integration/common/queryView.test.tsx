import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { QueryView } from '../../../src/components/common/QueryView';
import { Text } from '../../../src/components/common/Text';
import { getHealthOptions } from '../../../src/services/api/generated/@tanstack/react-query.gen';
import { createProblem, createTestRuntime, renderWithApp } from '../../support/renderWithApp';

const RETRY_TIMEOUT = { timeout: 10_000 };

function renderHealth(handleRequest) {
  const runtime = createTestRuntime({ routes: { 'GET /health': handleRequest } });
  function Health() {
    const query = useQuery(getHealthOptions({ client: runtime.client }));
    return <QueryView query={query}>{({ status }) => <Text>{status}</Text>}</QueryView>;
  }
  renderWithApp(<Health />, runtime);
}

it('shows the translated message of a 4xx without retrying', async () => {
  const handleRequest = jest.fn().mockRejectedValue(createProblem(403, 'forbidden'));

  renderHealth(handleRequest);

  await screen.findByText("You can't do that with this account.", {}, RETRY_TIMEOUT);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('shows a general message for a code that this release does not know', async () => {
  renderHealth(jest.fn().mockRejectedValue(createProblem(422, 'added_in_a_later_release')));

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
});

it('retries a 5xx by itself', async () => {
  renderHealth(
    jest
      .fn()
      .mockRejectedValueOnce(createProblem(503, 'service_unavailable'))
      .mockResolvedValue({ status: 'ok' }),
  );

  expect(await screen.findByText('ok', {}, RETRY_TIMEOUT)).toBeOnTheScreen();
});

it('loads the data when the user tries again', async () => {
  renderHealth(
    jest
      .fn()
      .mockRejectedValueOnce(createProblem(429, 'rate_limited'))
      .mockResolvedValue({ status: 'ok' }),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});
