import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  INSIGHT_ICONS,
  INSIGHT_TYPES,
  STOCK_LEVELS,
} from '../../../domain/insights/insightAppearance';
import { insightText } from '../../../locales/insights';
import type { InsightFormValues } from '../lib/insightForm';

const TYPE_OPTIONS = INSIGHT_TYPES.map((value) => ({
  value,
  label: insightText.types[value],
  icon: INSIGHT_ICONS[value],
}));

const STOCK_LEVEL_OPTIONS = STOCK_LEVELS.map((value) => ({
  value,
  label: insightText.stockLevels[value],
}));

export function InsightTypeFields({
  control,
}: {
  control: Control<InsightFormValues>;
}): ReactElement {
  const text = insightText.form;
  const type = useController({ control, name: 'type' });
  const stockLevel = useController({ control, name: 'stockLevel' });

  return (
    <>
      <Field label={text.type}>
        <ChipGroup
          label={text.type}
          options={TYPE_OPTIONS}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Field>
      {type.field.value === 'stock' && (
        <Field
          label={text.stockLevel}
          error={stockLevel.fieldState.error?.message}
        >
          <SegmentedControl
            label={text.stockLevel}
            options={STOCK_LEVEL_OPTIONS}
            value={stockLevel.field.value}
            onChange={stockLevel.field.onChange}
          />
        </Field>
      )}
    </>
  );
}
