import type { ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { SheetList } from '../../../components/SheetList';
import { creditText } from '../../../locales/credit';
import type { DistributorDto } from '../../../services/api/generatedApi';
import { OrderRow } from './OrderRow';

interface OpenOrdersSheetProps {
  distributor: DistributorDto;
  onClose: () => void;
}

export function OpenOrdersSheet({
  distributor,
  onClose,
}: OpenOrdersSheetProps): ReactElement {
  return (
    <Sheet
      isOpen
      size="tall"
      title={creditText.openOrders}
      subtitle={distributor.name}
      onClose={onClose}
    >
      <SheetList
        items={distributor.openOrders}
        getKey={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
      />
    </Sheet>
  );
}
