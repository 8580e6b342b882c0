import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { useMoney } from '../../../domain/money/useMoney';
import { targetText } from '../../../locales/targets';
import type { SalesmanDto } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import type { TargetBlocker } from '../lib/targetBlockers';

const text = targetText.blockers;

interface TargetBlockerRowProps {
  blocker: TargetBlocker;
  distributorId: string;
}

/** Opens the screen where the user can act on `blocker`, filtered to its distributor. */
export function TargetBlockerRow({
  blocker,
  distributorId,
}: TargetBlockerRowProps): ReactElement {
  const { formatMoney } = useMoney();

  function openDashboard(tab: string, filter: string): void {
    router.navigate({
      pathname: SCREEN_LINKS.dashboards.href,
      params: { tab, filter, distributorId },
    });
  }

  switch (blocker.kind) {
    case 'overLimit':
      return (
        <ListRow
          leading={<IconBadge icon="wallet-outline" tone="danger" />}
          title={text.overLimit(formatMoney(blocker.overLimitValue))}
          subtitle={
            blocker.openOrderCount === 0
              ? text.collectPayment
              : text.openOrders(
                  blocker.openOrderCount,
                  formatMoney(blocker.openOrderValue),
                )
          }
          onPress={() =>
            router.navigate({
              pathname: SCREEN_LINKS.credit.href,
              params: { distributorId },
            })
          }
        />
      );
    case 'notBilled':
      return (
        <ListRow
          leading={<IconBadge icon="storefront-outline" tone="warning" />}
          title={text.notBilled(blocker.retailerCount)}
          subtitle={
            blocker.classACount === 0
              ? text.planVisits
              : text.classA(blocker.classACount)
          }
          onPress={() => openDashboard('retailers', 'notBilled')}
        />
      );
    case 'inactiveSalesmen':
      return (
        <ListRow
          leading={<IconBadge icon="person-outline" tone="neutral" />}
          title={text.inactive(blocker.salesmen.length)}
          subtitle={describeSalesmen(blocker.salesmen)}
          onPress={() => openDashboard('salesmen', 'inactive')}
        />
      );
  }
}

function describeSalesmen(salesmen: readonly SalesmanDto[]): string {
  const [salesman] = salesmen;
  if (salesman && salesmen.length === 1) {
    const { name, lastActiveAt } = salesman;
    return joinCaption(
      name,
      lastActiveAt === null
        ? text.neverActive
        : text.lastActive(formatDate(lastActiveAt)),
    );
  }
  return salesmen.map(({ name }) => name).join(', ');
}
