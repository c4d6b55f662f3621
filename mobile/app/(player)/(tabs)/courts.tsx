import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AskWhere } from '@/components/courts/browse/AskWhere';
import { FilterBar } from '@/components/courts/browse/FilterBar';
import { Nearby } from '@/components/courts/browse/Nearby';
import { RecentSearches } from '@/components/courts/browse/RecentSearches';
import { SearchResults } from '@/components/courts/browse/SearchResults';
import { CitySheet } from '@/components/places/CitySheet';
import { Button, IconButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { openRequest } from '@/lib/courts/links';
import { cityOrigin, type Origin, useWhereabouts, type Whereabouts } from '@/lib/courts/origin';
import { rememberSearch } from '@/lib/courts/recent-searches';
import type { Filters } from '@/lib/courts/use-nearby';
import { canDrawMap } from '@/lib/map/can-draw';
import { GUTTER } from '@/lib/theme';
import { useBackKey } from '@/lib/use-back-key';
import { useDebounced } from '@/lib/use-debounced';

/** While typing, the map gives its room to the keyboard. It returns, with the results, on Search. */
type Mode = 'browsing' | 'typing' | 'searched';

/** `where` comes from above, so that a typed letter leaves it the same and the results alone. */
function Courts({ where }: { where: Whereabouts }): ReactElement {
  const [mode, setMode] = useState<Mode>('browsing');
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({ runsOnly: false });
  const [wantsMap, setWantsMap] = useState(true);
  const [enteringCity, setEnteringCity] = useState(false);
  const q = useDebounced(typed.trim());
  const { origin } = where;
  const showsMap = wantsMap && canDrawMap() && mode !== 'typing';

  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    setTyped('');
    setMode('browsing');
  }, []);
  useBackKey(endSearch, mode !== 'browsing');

  const jump = useCallback(
    (to: Origin) => {
      setEnteringCity(false);
      endSearch();
      where.goTo(to);
    },
    [endSearch, where],
  );
  function submit(): void {
    if (typed.trim() === '') return endSearch();
    rememberSearch(typed.trim());
    setMode('searched');
  }

  function body(): ReactElement {
    const shared = { where, filters, showsMap };
    if (mode !== 'browsing') {
      if (q === '') return <RecentSearches onPick={setTyped} />;
      return <SearchResults q={q} onJump={jump} {...shared} />;
    }
    if (!origin) return <AskWhere where={where} onEnterCity={() => setEnteringCity(true)} />;
    const showRuns = (): void => setFilters({ ...filters, runsOnly: true });
    return <Nearby key={where.returns} origin={origin} onShowRuns={showRuns} {...shared} />;
  }

  return (
    <Screen
      root
      title="Courts"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="locate"
            label="Courts near me"
            tone={origin?.kind === 'me' ? 'accent' : 'text'}
            onPress={() => {
              endSearch();
              where.goToMe();
            }}
          />
          {canDrawMap() && (
            <IconButton
              icon={wantsMap ? 'list' : 'map-outline'}
              label={wantsMap ? 'Hide map' : 'Show map'}
              onPress={() => setWantsMap(!wantsMap)}
            />
          )}
          <Button
            label="Request"
            icon="add"
            kind="link"
            small
            onPress={() => openRequest({ around: origin })}
          />
        </>
      }
    >
      <Inline gap="none" style={styles.search}>
        <Column grow>
          <SearchField
            label="Search courts"
            placeholder="Court, park, street or city"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setMode('typing');
            }}
            onFocus={() => mode === 'browsing' && setMode('typing')}
            onSubmitEditing={submit}
          />
        </Column>
        {mode !== 'browsing' && <Button label="Cancel" kind="link" small onPress={endSearch} />}
      </Inline>
      <FilterBar
        origin={origin}
        filters={filters}
        onChange={setFilters}
        onEnterCity={() => setEnteringCity(true)}
      />
      {body()}
      {enteringCity && (
        <CitySheet
          title="Courts near a city"
          onPick={(city) => jump(cityOrigin(city))}
          onClose={() => setEnteringCity(false)}
        />
      )}
    </Screen>
  );
}

export default function CourtsScreen(): ReactElement {
  return <Courts where={useWhereabouts()} />;
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER } });
