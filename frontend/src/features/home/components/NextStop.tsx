import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRowContent } from '../../../components/ListRow';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { Touchable } from '../../../components/Touchable';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { useOpenDirections } from '../../../domain/map/useOpenDirections';
import { useFindParty } from '../../../domain/territory/useFindParty';
import { useRoutesById } from '../../../domain/territory/useTerritory';
import { homeText } from '../../../locales/home';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import { sizes, spacing } from '../../../theme/metrics';
import {
  findDistanceKm,
  formatDistance,
  hasCoordinates,
} from '../../../utils/geo';
import { joinCaption } from '../../../utils/text';
import { Deferred } from './Deferred';

/** Shows the visit's own party name at once, and its distance when the retailers have loaded. */
export function NextStop({ visit }: { visit: LocalVisit }): ReactElement {
  return (
    <Deferred fallback={<NextStopRow visit={visit} />}>
      <NextStopWithParty visit={visit} />
    </Deferred>
  );
}

function NextStopWithParty({ visit }: { visit: LocalVisit }): ReactElement {
  const findParty = useFindParty();
  const routesById = useRoutesById();
  const { fix } = useLocationState();
  const openDirections = useOpenDirections();
  const party = findParty(visit.partyType, visit.partyId);
  if (!party) {
    return <NextStopRow visit={visit} />;
  }

  const distanceKm = findDistanceKm(fix, party);
  const areaName = party.retailer
    ? routesById.get(party.retailer.routeId)?.name
    : party.address;
  return (
    <NextStopRow
      visit={visit}
      caption={joinCaption(
        distanceKm !== null && formatDistance(distanceKm),
        areaName,
      )}
      action={
        hasCoordinates(party) && (
          <IconButton
            icon="navigate-outline"
            label={homeText.visits.navigateTo(party.name)}
            onPress={() => openDirections(party)}
          />
        )
      }
    />
  );
}

interface NextStopRowProps {
  visit: LocalVisit;
  caption?: string;
  action?: ReactNode;
}

function NextStopRow({
  visit,
  caption = homeText.visits.stopNumber(visit.slot),
  action,
}: NextStopRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => router.navigate(SCREEN_LINKS.plan.href)}
        style={[styles.row, styles.link]}
      >
        <ListRowContent
          title={homeText.visits.next(visit.partyName)}
          subtitle={caption}
        />
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flex: 1, minHeight: sizes.touchTarget },
});
