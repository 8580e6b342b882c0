import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { commonText } from '../../locales/common';

/** The other props are those of the submit button. */
interface PlanFormButtonsProps extends ComponentProps<typeof Button> {
  onCancel: () => void;
}

export function PlanFormButtons({
  onCancel,
  ...submitProps
}: PlanFormButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={commonText.cancel}
        onPress={onCancel}
      />
      <Button {...submitProps} />
    </ButtonRow>
  );
}
