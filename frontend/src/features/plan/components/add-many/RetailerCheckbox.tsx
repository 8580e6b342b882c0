import { memo, type ReactElement } from 'react';

import { CheckboxRow } from '../../../../components/CheckboxRow';
import { useToday } from '../../../../domain/clock/useToday';
import { isBilledThisMonth } from '../../../../domain/territory/activity';
import { planText } from '../../../../locales/plan';
import { territoryText } from '../../../../locales/territory';
import type { RetailerDto } from '../../../../services/api/generatedApi';
import { formatDate } from '../../../../utils/dateFormat';
import { joinCaption } from '../../../../utils/text';

interface RetailerCheckboxProps {
  retailer: RetailerDto;
  isChecked: boolean;
  isAlreadyPlanned: boolean;
  onToggle: (retailerId: string) => void;
}

export const RetailerCheckbox = memo(function RetailerCheckbox({
  retailer,
  isChecked,
  isAlreadyPlanned,
  onToggle,
}: RetailerCheckboxProps): ReactElement {
  const today = useToday();
  const caption = joinCaption(
    territoryText.retailerClass(retailer.class),
    retailer.lastVisitedAt &&
      planText.addMany.lastVisit(formatDate(retailer.lastVisitedAt)),
    !isBilledThisMonth(retailer, today) && territoryText.notBilled,
  );
  return (
    <CheckboxRow
      title={retailer.name}
      subtitle={isAlreadyPlanned ? planText.addMany.alreadyPlanned : caption}
      isChecked={isChecked || isAlreadyPlanned}
      isDisabled={isAlreadyPlanned}
      onChange={() => onToggle(retailer.id)}
    />
  );
});
