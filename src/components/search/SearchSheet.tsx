import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardHeight } from '../../hooks/search/useKeyboardHeight';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { searchStore } from '../../stores/searchStore';
import { truncateCharacters } from '../../utils/text';
import { MapSheet } from '../map/MapSheet';
import { NearbyPlaces } from './NearbyPlaces';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const DEBOUNCE_MS = 250;

export function SearchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStoreApi(searchStore);
  const text = useAppStore(searchStore, (state) => state.text);
  const { maxSearchQueryLength } = useConfig().place;
  const query = useDebouncedValue(truncateCharacters(text, maxSearchQueryLength), DEBOUNCE_MS);
  const keyboardHeight = useKeyboardHeight();

  function closeSearch(): void {
    store.setState({ text: '' });
    onClose();
  }

  return (
    <MapSheet
      height="full"
      header={
        <SearchField text={text} onChangeText={(newText) => store.setState({ text: newText })} />
      }
      onClose={closeSearch}
    >
      {query === '' ? <NearbyPlaces /> : <SearchResults query={query} />}
      {/* Lets the last result scroll above the keyboard. */}
      <View style={{ height: keyboardHeight }} />
    </MapSheet>
  );
}
