import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { Screen, useSheet } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { AreaSheet } from '../../triage';
import { AreaChooser } from '../components/AreaChooser';
import { FilterBar } from '../components/FilterBar';
import { LawyerListHeader } from '../components/LawyerListHeader';
import { LawyerResults } from '../components/LawyerResults';

const EMPTY_FILTERS = {
  online: false,
  city: null,
  language: null,
  maxFee: null,
};

/** The area and the filters are route parameters, so opening the list from triage replaces them. */
export function LawyerListScreen({ navigation, route }) {
  const { haptics } = usePlatform();
  const areaSheet = useSheet();
  const [shuffleCount, setShuffleCount] = useState(0);
  // Unlike focus, this stays true under a pushed profile. Only leaving the tab unmounts the results,
  // and with them the order.
  const isSelectedTab = useNavigationState(
    state => state.routes[state.index].key === route.key,
  );
  const { area, ...filters } = { ...EMPTY_FILTERS, ...route.params };
  const setArea = newArea => navigation.setParams({ area: newArea });

  function shuffleAgain() {
    haptics.notifySelection();
    setShuffleCount(count => count + 1);
  }

  if (!area) {
    return <AreaChooser onChange={setArea} />;
  }
  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <LawyerListHeader
          area={area}
          onChooseArea={areaSheet.open}
          onShuffle={shuffleAgain}
        />
      }
    >
      <FilterBar filters={filters} onChange={navigation.setParams} />
      {isSelectedTab && (
        <LawyerResults
          key={area}
          area={area}
          filters={filters}
          shuffleCount={shuffleCount}
          onClearFilters={() => navigation.setParams(EMPTY_FILTERS)}
          onChooseArea={areaSheet.open}
        />
      )}
      <AreaSheet {...areaSheet.props} value={area} onChange={setArea} />
    </Screen>
  );
}
