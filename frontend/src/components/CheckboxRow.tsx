import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRowContent } from './ListRow';
import { useListRowStyles } from './ListRow.styles';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  isChecked,
  onChange,
  isDisabled,
  ...contentProps
}: CheckboxRowProps): ReactElement {
  const styles = useListRowStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <ListRowContent
        {...contentProps}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            color={isChecked ? 'brand' : 'secondary'}
          />
        }
      />
    </Touchable>
  );
}
