import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSaveAction } from '../../../components/useSaveAction';
import { useSignOut } from '../../../components/useSignOut';
import {
  THEME_PREFERENCES,
  useThemePreference,
} from '../../../domain/appearance/useThemePreference';
import { useCurrentUser } from '../../../domain/session/useSession';
import { authText } from '../../../locales/auth';
import { navigationText } from '../../../locales/navigation';
import { settingsText } from '../../../locales/settings';
import { PermissionRows } from '../components/PermissionRows';
import { ProfileCard } from '../components/ProfileCard';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({
  value,
  label: settingsText.theme[value],
}));

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const { preference, savePreference } = useThemePreference();
  const runSave = useSaveAction();
  const confirmSignOut = useSignOut();
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={settingsText.title}>
      <ScrollBody>
        <ProfileCard />
        <SectionLabel label={settingsText.appearance} />
        <SegmentedControl
          label={settingsText.appearance}
          options={THEME_OPTIONS}
          value={preference}
          onChange={(value) => void runSave(() => savePreference(value))}
        />
        {user.role === 'supervisor' && (
          <>
            <SectionLabel label={settingsText.permissions} />
            <PermissionRows />
          </>
        )}
        <SectionLabel label={settingsText.account} />
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="key-outline" />}
            title={authText.changePassword.title}
            onPress={() => router.navigate('/change-password')}
          />
          <ListRow
            leading={<IconBadge icon="log-out-outline" />}
            title={navigationText.signOut.label}
            hasChevron={false}
            onPress={confirmSignOut}
          />
        </RowGroup>
        {version !== undefined && (
          <AppText variant="caption" color="secondary" align="center">
            {settingsText.version(version)}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
