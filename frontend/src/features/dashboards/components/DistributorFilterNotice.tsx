import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useDistributors } from '../../../domain/credit/useDistributors';
import { commonText } from '../../../locales/common';
import { dashboardText } from '../../../locales/dashboards';

interface DistributorFilterNoticeProps {
  distributorId: string;
  onClear: () => void;
}

export function DistributorFilterNotice({
  distributorId,
  onClear,
}: DistributorFilterNoticeProps): ReactElement {
  const { data: distributors } = useDistributors();
  const distributor = distributors?.find(({ id }) => id === distributorId);
  return (
    <Notice
      icon="funnel-outline"
      message={dashboardText.onlyDistributor(distributor?.name)}
      action={{ label: commonText.search.showAll, onPress: onClear }}
    />
  );
}
