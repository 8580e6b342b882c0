import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useMoney } from '../../../domain/money/useMoney';
import type { KpisDto } from '../../../services/api/generatedApi';
import { formatPercent } from '../../../utils/percent';
import { describeKpi, type KpiName } from '../lib/kpis';
import { OwnFigure } from './OwnFigure';

interface KpiRowsProps {
  names: readonly KpiName[];
  kpis: KpisDto;
  ownKpis?: KpisDto;
}

/** A figure that the month does not have is left out. */
export function KpiRows({ names, kpis, ownKpis }: KpiRowsProps): ReactElement {
  const formatter = useMoney();

  function renderRow(name: KpiName): ReactElement | null {
    const ratio = kpis[name];
    if (!ratio) {
      return null;
    }
    const ownRatio = ownKpis?.[name];
    const { label, percent, caption } = describeKpi(name, ratio, formatter);
    return (
      <ListRow
        key={name}
        testID={`kpi-${name}`}
        title={label}
        value={formatPercent(percent)}
        subtitle={
          <>
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
            {ownRatio && <OwnFigure name={name} ratio={ownRatio} />}
          </>
        }
      />
    );
  }

  return <RowGroup>{names.map(renderRow)}</RowGroup>;
}
