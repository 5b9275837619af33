import { PARISH_ROUTES, type ParishSearchResult } from '@lucerna/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocationResult } from '../services/device-services';
import { useDeviceServices } from '../services/services-context';
import { useCurrentUser } from '../store/store-hooks';
import { usePagedResource } from '../store/use-resource';
import { layoutStyles } from '../theme';
import type { StackScreenProps } from '../types/routes';
import { joinDetails } from '../utilities/text';
import { AppText } from '../widgets/AppText';
import { Button } from '../widgets/Button';
import { LinkCard } from '../widgets/LinkCard';
import { Screen } from '../widgets/Screen';
import { SectionedList } from '../widgets/SectionedList';
import { SearchField } from '../widgets/TextField';

const KILOMETERS_PER_MILE = 1.609344;

const LOCATION_MESSAGES = {
  denied: 'Location is turned off for Lucerna. You can still search by name or city.',
  unavailable: 'We couldn’t find your location. You can still search by name or city.',
};

function formatDistance(distanceKm: number): string {
  const formatNumber = (value: number): string => value.toFixed(value < 10 ? 1 : 0);
  return `${formatNumber(distanceKm / KILOMETERS_PER_MILE)} mi (${formatNumber(distanceKm)} km)`;
}

export const ParishFinderScreen = ({ navigation }: StackScreenProps<'ParishFinder'>): ReactElement => {
  const { locationProvider } = useDeviceServices();
  const { memberships } = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const [location, setLocation] = useState<LocationResult | null>(null);
  const coordinates = location?.status === 'located' ? { lat: location.lat, lng: location.lng } : null;
  const parishes = usePagedResource(
    PARISH_ROUTES.searchParishes,
    { query: { q: searchText, ...coordinates } },
    { keepsPreviousData: true },
  );

  const toggleLocation = async (): Promise<void> =>
    setLocation(coordinates ? null : await locationProvider.getLocation());

  const renderParish = ({ id, name, city, distanceKm }: ParishSearchResult): ReactElement => (
    <LinkCard
      title={name}
      detail={joinDetails(city, distanceKm !== null && formatDistance(distanceKm))}
      onPress={() => navigation.navigate('ParishDetail', { parishId: id })}
    />
  );

  return (
    <Screen
      title="Find your parish"
      action={
        memberships.length === 0 && {
          label: 'Profile',
          icon: 'person-circle-outline',
          onPress: () => navigation.navigate('Profile'),
        }
      }
    >
      <SectionedList
        resource={parishes}
        getItemKey={({ id }) => id}
        renderItem={renderParish}
        header={
          <View style={[layoutStyles.stack, styles.filters]}>
            <SearchField label="Parish name or city" onSearch={setSearchText} />
            <Button
              variant="outline"
              icon={coordinates ? 'list-outline' : 'location-outline'}
              label={coordinates ? 'Sort by name' : 'Near me'}
              onPress={toggleLocation}
            />
            <AppText role="alert" color="warning">
              {location && location.status !== 'located' && LOCATION_MESSAGES[location.status]}
            </AppText>
          </View>
        }
        emptyState={{
          icon: 'search-outline',
          title: 'No parish found',
          message:
            'Try the city or another spelling. If your parish is missing, ask its office about Lucerna.',
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { marginBottom: 14 },
});
