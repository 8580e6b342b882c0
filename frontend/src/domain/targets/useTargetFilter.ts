import { useState } from 'react';
import type { DistributorType } from '../../services/api/generatedApi';
import type { Month } from '../../utils/dates';
import { useSelectedMonth } from '../clock/useSelectedMonth';

export interface TargetFilter {
  type: DistributorType;
  setType: (type: DistributorType) => void;
  month: Month;
  setMonth: (month: Month) => void;
  currentMonth: Month;
}

export function useTargetFilter(): TargetFilter {
  const [type, setType] = useState<DistributorType>('DD');
  return { type, setType, ...useSelectedMonth() };
}
