import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface SectionLabelProps {
  label: string;
  detail?: string;
}

export function SectionLabel({
  label,
  detail,
}: SectionLabelProps): ReactElement {
  return (
    <SplitRow>
      <AppText role="heading" variant="overline" color="secondary">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </SplitRow>
  );
}
