import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useToday } from '../../../domain/clock/useToday';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
import { storeText } from '../../../locales/stores';
import type { LocalStore, SyncState } from '../../../services/sync/recordTypes';
import type { Tone } from '../../../theme/themes';
import { formatDateTime } from '../../../utils/dateFormat';
import { describeStoreStatus } from '../lib/storeAppearance';

const text = storeText.progress;

interface Step {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
}

const DONE = { icon: 'checkmark-outline', tone: 'success' } as const;
const PENDING = { icon: 'time-outline', tone: 'warning' } as const;
const FAILED = { icon: 'close-outline', tone: 'danger' } as const;

const UPLOAD_STEPS: Record<SyncState, Step> = {
  pending: {
    ...PENDING,
    title: text.awaitingUpload,
    subtitle: text.awaitingUploadHint,
  },
  synced: { ...DONE, title: text.uploaded },
  failed: { ...FAILED, title: text.uploadFailed },
};

function getDmsStep(store: LocalStore): Step {
  switch (getStoreStatus(store)) {
    case 'synced':
      return {
        ...DONE,
        title: text.accepted,
        subtitle: describeStoreStatus(store),
      };
    case 'rejected':
      return { ...FAILED, title: text.rejected, subtitle: text.rejectedHint };
    default:
      return {
        ...PENDING,
        tone: store.syncState === 'synced' ? PENDING.tone : 'neutral',
        title: text.awaitingDms,
        subtitle: text.awaitingDmsHint,
      };
  }
}

export function StoreProgress({ store }: { store: LocalStore }): ReactElement {
  const today = useToday();
  const steps: Step[] = [
    {
      ...DONE,
      title: text.saved,
      subtitle: formatDateTime(store.createdAt, today),
    },
    UPLOAD_STEPS[store.syncState],
    getDmsStep(store),
  ];
  return (
    <RowGroup>
      {steps.map(({ title, subtitle, icon, tone }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconBadge icon={icon} tone={tone} size="small" isRound />}
        />
      ))}
    </RowGroup>
  );
}
