import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FigureRow } from '../../../components/FigureRow';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  calculateAvailableCredit,
  isOverLimit,
} from '../../../domain/credit/credit';
import { useMoney } from '../../../domain/money/useMoney';
import { creditText } from '../../../locales/credit';
import type { DistributorDto } from '../../../services/api/generatedApi';
import { calculatePercent } from '../../../utils/percent';

export function CreditFigures({
  distributor,
}: {
  distributor: DistributorDto;
}): ReactElement {
  const { formatMoney } = useMoney();
  const { creditLimit, outstanding } = distributor;
  const hasExceededLimit = isOverLimit(distributor);

  return (
    <>
      <View accessible>
        <AppText variant="caption" color="secondary">
          {creditText.available}
        </AppText>
        <AppText
          variant="display"
          color={hasExceededLimit ? 'danger' : 'primary'}
        >
          {formatMoney(calculateAvailableCredit(distributor))}
        </AppText>
      </View>
      <ProgressBar
        label={creditText.usageLabel}
        percent={
          hasExceededLimit ? 100 : calculatePercent(outstanding, creditLimit)
        }
        tone={hasExceededLimit ? 'danger' : 'success'}
      />
      <FigureRow
        figures={[
          { label: creditText.limit, value: formatMoney(creditLimit) },
          { label: creditText.outstanding, value: formatMoney(outstanding) },
        ]}
      />
    </>
  );
}
