import type { ReactElement } from 'react';

import type { Tone } from '../theme/themes';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';
import type { PressHandler } from './Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  description?: string;
  tone?: Tone;
}

interface ActionSheetProps extends Omit<SheetProps, 'size' | 'children'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, icon, onPress, description, tone }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<IconBadge icon={icon} tone={tone} />}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
