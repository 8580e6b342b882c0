import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { visitText } from '../../locales/visits';
import { describeOmissions } from './describeChange';
import type { Omission } from './PlanEditor';

export function OmissionNotice({
  omissions,
}: {
  omissions: readonly Omission[];
}): ReactElement | null {
  if (omissions.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={visitText.omission.title(omissions.length)}
      message={describeOmissions(omissions).join('\n')}
    />
  );
}
