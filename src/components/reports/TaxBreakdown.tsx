import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Card, RowGroup } from '@/components/ui/Card';
import { FigureRow, HeroFigure } from '@/components/ui/Figure';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listTaxLines, TAX_DISCLAIMER } from '@/domain/tax';
import { taxEstimateQuery } from '@/lib/db/reports';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';

export function TaxBreakdown({ year }: { year: number }): ReactNode {
  const { id: businessId, state } = useBusiness();
  const { formatAmount } = useMoneyFormat();
  const estimate = useLiveQuery(taxEstimateQuery, { businessId, state, year });
  if (estimate === undefined) return null;
  return (
    <>
      <Card>
        <HeroFigure
          label={`Estimated total tax · ${estimate.year}`}
          text={formatAmount(estimate.totalCents)}
          testID="total-tax"
        />
        <FigureRow figures={[{ label: 'Net profit', text: formatAmount(estimate.netCents) }]} />
      </Card>
      <RowGroup>
        {listTaxLines(estimate).map(({ label, explanation, cents }) => (
          <ListRow
            key={label}
            title={label}
            caption={explanation}
            trailing={<Amount text={cents === null ? '—' : formatAmount(cents)} testID={label} />}
          />
        ))}
      </RowGroup>
      {estimate.state && (
        <Text variant="caption" color="muted">
          {estimate.state.rate.note}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {TAX_DISCLAIMER}
      </Text>
    </>
  );
}
