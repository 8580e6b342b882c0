import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { overviewText } from '../../../locales/overview';
import type { SupervisorKpisDto } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dateFormat';
import type { Month } from '../../../utils/dates';
import { PRIMARY_KPI_NAMES, SECONDARY_KPI_NAMES } from '../lib/kpis';
import { KpiRows } from './KpiRows';

interface SupervisorKpiSheetProps {
  supervisor: SupervisorKpisDto;
  month: Month;
  onClose: () => void;
}

export function SupervisorKpiSheet({
  supervisor,
  month,
  onClose,
}: SupervisorKpiSheetProps): ReactElement {
  function openSupervisor(): void {
    onClose();
    router.navigate({
      pathname: '/team/[userId]',
      params: { userId: supervisor.userId },
    });
  }

  return (
    <Sheet
      isOpen
      title={supervisor.name}
      subtitle={formatDate(month, 'longMonthYear')}
      onClose={onClose}
    >
      <KpiRows
        names={[...PRIMARY_KPI_NAMES, ...SECONDARY_KPI_NAMES]}
        kpis={supervisor}
      />
      <Button label={overviewText.openSupervisor} onPress={openSupervisor} />
    </Sheet>
  );
}
