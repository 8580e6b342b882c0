import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { useCurrentUser } from '../../../domain/session/useSession';
import { navigationText } from '../../../locales/navigation';
import { spacing } from '../../../theme/metrics';

export function ProfileCard(): ReactElement {
  const user = useCurrentUser();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={user.name} size="large" />
        <View style={styles.text}>
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="caption" color="secondary">
            {user.email}
          </AppText>
        </View>
      </View>
      <View style={styles.pills}>
        <Pill label={navigationText.role[user.role]} />
        <Pill icon="location-outline" label={user.region} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
