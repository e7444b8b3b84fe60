import type { ReactElement } from 'react';
import type { HueName } from '../../constants/theme';
import { useStoreApi } from '../../hooks/useAppStore';
import { useCity, useConfig } from '../../hooks/useConfig';
import { useLocale } from '../../hooks/useFormatter';
import { getCityName } from '../../services/settings/getCityName';
import { preferencesStore } from '../../stores/preferencesStore';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const CITY_HUES: HueName[] = ['orange', 'red', 'teal'];

export function CityList(): ReactElement {
  const { cities } = useConfig();
  const selectedCity = useCity();
  const locale = useLocale();
  const preferences = useStoreApi(preferencesStore);
  return (
    <ListGroup>
      {cities.map((city, index) => (
        <ListRow
          key={city.id}
          leading={
            <IconDisc icon="city-variant" hue={CITY_HUES[index % CITY_HUES.length] ?? 'blue'} />
          }
          title={getCityName(city, locale)}
          isSelected={city.id === selectedCity.id}
          onPress={() => preferences.setState({ cityId: city.id })}
        />
      ))}
    </ListGroup>
  );
}
