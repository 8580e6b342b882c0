import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { insightText } from '../../../locales/insights';
import type { FixFields } from '../../../services/sync/recordTypes';
import { spacing } from '../../../theme/metrics';
import { hasCoordinates } from '../../../utils/geo';

interface LocationCaptionProps {
  fixFields: FixFields;
  isLocating?: boolean;
}

export function LocationCaption({
  fixFields,
  isLocating = false,
}: LocationCaptionProps): ReactElement {
  const { attached, searching, missing } = insightText.location;
  const textWithoutFix = isLocating ? searching : missing;
  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={16} color="secondary" />
      <AppText variant="caption" color="secondary" style={styles.text}>
        {hasCoordinates(fixFields)
          ? attached(fixFields.accuracyMeters)
          : textWithoutFix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
