import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useCachedQuery } from '../../../domain/queries/useCachedQuery';
import { commonText } from '../../../locales/common';
import { dashboardText } from '../../../locales/dashboards';
import { api } from '../../../services/api/generatedApi';

interface DistributorFilterNoticeProps {
  distributorId: string;
  onClear: () => void;
}

export function DistributorFilterNotice({
  distributorId,
  onClear,
}: DistributorFilterNoticeProps): ReactElement {
  const { data: distributors } = useCachedQuery(
    api.endpoints.getDistributors,
    undefined,
  );
  const distributor = distributors?.find(({ id }) => id === distributorId);
  return (
    <Notice
      icon="funnel-outline"
      message={dashboardText.onlyDistributor(distributor?.name)}
      action={{ label: commonText.search.showAll, onPress: onClear }}
    />
  );
}
