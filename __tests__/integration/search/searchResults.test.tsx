import { fireEvent, screen } from '@testing-library/react-native';
import { SearchResults } from '../../../src/components/search/SearchResults';
import { buildPin } from '../../support/pinFixtures';
import { createTestRuntime, renderWithApp } from '../../support/renderWithApp';

const SIX_MARKETS = [1, 2, 3, 4, 5, 6].map((number) => ({
  id: `place-${number}`,
  name: `Market ${number}`,
  type: 'market',
  lat: 10.77,
  lng: 106.7,
}));

async function renderResults({ pins }) {
  const routes = { 'GET /search': () => ({ places: SIX_MARKETS, pins }) };
  renderWithApp(<SearchResults query="market" />, createTestRuntime({ routes }));
  await screen.findByText('Market 1');
}

it('lists every place when no pin matches', async () => {
  await renderResults({ pins: [] });

  expect(screen.getAllByText(/^Market \d$/)).toHaveLength(6);
});

it('lists four places above matching pins', async () => {
  await renderResults({ pins: [buildPin()] });

  expect(screen.getAllByText(/^Market \d$/)).toHaveLength(4);
});

it('lists the other places after "Show more"', async () => {
  await renderResults({ pins: [buildPin()] });

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getAllByText(/^Market \d$/)).toHaveLength(6);
});
