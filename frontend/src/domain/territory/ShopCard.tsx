import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { territoryText } from '../../locales/territory';
import { spacing } from '../../theme/metrics';
import { joinCaption } from '../../utils/text';
import { useRoutesById } from './useTerritory';

interface ShopCardProps {
  shop: {
    name: string;
    address: string | null;
    channel: string | null;
    routeId: string;
  };
  code?: string | null;
  contactRole: string | null;
  /** The first pill. */
  badge: ReactNode;
  children?: ReactNode;
}

/** The heading card of a retailer or a new store. */
export function ShopCard({
  shop,
  code,
  contactRole,
  badge,
  children,
}: ShopCardProps): ReactElement {
  const route = useRoutesById().get(shop.routeId);
  return (
    <Card testID="shop-card" style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon="storefront-outline" size="large" />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {shop.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {shop.address || territoryText.noAddress}
          </AppText>
          <AppText variant="caption" color="secondary" selectable>
            {joinCaption(route && territoryText.onRoute(route.name), code)}
          </AppText>
        </View>
      </View>
      <View style={styles.pills}>
        {badge}
        {shop.channel ? <Pill label={shop.channel} /> : null}
        {contactRole ? (
          <Pill label={territoryText.contact(contactRole)} />
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
