import { memo, type ReactElement } from 'react';

import { CardListCell } from '../../../../components/CardListCell';
import { CheckboxRow } from '../../../../components/CheckboxRow';
import { describeReason } from '../../lib/suggest/describeReason';
import type { SuggestedStop } from '../../lib/suggest/suggestVisits';

interface SuggestedStopRowProps {
  stopKey: string;
  stop: SuggestedStop;
  isLast: boolean;
  isChecked: boolean;
  onToggle: (stopKey: string) => void;
}

export const SuggestedStopRow = memo(function SuggestedStopRow({
  stopKey,
  stop,
  isLast,
  isChecked,
  onToggle,
}: SuggestedStopRowProps): ReactElement {
  return (
    <CardListCell isFirst={false} isLast={isLast}>
      <CheckboxRow
        title={stop.name}
        subtitle={describeReason(stop)}
        isChecked={isChecked}
        onChange={() => onToggle(stopKey)}
      />
    </CardListCell>
  );
});
