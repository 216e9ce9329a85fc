import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { playSelectionHaptic } from '@/animations/haptics';
import { Column } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import { UnloadedQueryState } from '@/components/UnloadedQueryState';
import { CountryRow } from '@/features/map/CountryRow';
import { sortCountries } from '@/features/map/heartCounts';
import { InteractiveMap } from '@/features/map/InteractiveMap';
import { MapHeadline } from '@/features/map/MapHeadline';
import { OwnHeartCard } from '@/features/map/OwnHeartCard';
import { useHeartMap, useHeartMapEvents } from '@/features/map/useHeartMap';
import { WorldPreview } from '@/features/map/WorldImage';
import { OfflineBanner } from '@/features/realtime/OfflineBanner';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';

const TOP_COUNTRY_COUNT = 3;

type MapScreenProps = StaticScreenProps<{ selectedCountry?: string } | undefined>;

export function MapScreen({ route }: MapScreenProps): ReactNode {
  const navigation = useNavigation();
  const isWindowShort = useIsShortWindow();
  const query = useHeartMap();
  const heartMap = query.data;
  useHeartMapEvents();

  function selectCountry(selectedCountry: string | undefined): void {
    if (selectedCountry) playSelectionHaptic();
    navigation.dispatch(CommonActions.setParams({ selectedCountry }));
  }

  return (
    <Screen>
      <OfflineBanner />
      <Column gap="xxs" style={{ marginTop: spacing.sm, marginBottom: spacing.xs }}>
        <ThemedText variant="eyebrow" align="center">
          You are not alone
        </ThemedText>
        <MapHeadline heartMap={heartMap} />
      </Column>
      {heartMap ? (
        <>
          <Entrance>
            <InteractiveMap
              heartMap={heartMap}
              selectedCountry={route.params?.selectedCountry}
              onSelect={selectCountry}
            />
          </Entrance>
          <Entrance groupIndex={1} style={{ gap: spacing.sm }}>
            <OwnHeartCard hasHeart={heartMap.ownCountry !== null} />
            {heartMap.countries.length > 0 && (
              <ListGroup>
                {sortCountries(heartMap.countries)
                  .slice(0, TOP_COUNTRY_COUNT)
                  .map((item) => (
                    <CountryRow key={item.country} {...item} onSelect={selectCountry} />
                  ))}
              </ListGroup>
            )}
            <ThemedText variant="caption" color="textTertiary" align="center">
              Map made with Natural Earth
            </ThemedText>
          </Entrance>
        </>
      ) : (
        <>
          {(query.isLoading || !isWindowShort) && (
            <Column style={{ marginHorizontal: -spacing.gutter }}>
              <WorldPreview country={null} />
            </Column>
          )}
          <UnloadedQueryState query={query} />
        </>
      )}
    </Screen>
  );
}
