import type { ReactNode } from 'react';
import { FigureRow } from '@/components/ui/Figure';
import { WarningMessage } from '@/components/ui/Messages';
import { formatMargin } from '@/domain/arithmetic';
import { computeProductCost, type MaterialUsage } from '@/domain/costing';
import { useMoneyFormat } from '@/lib/hooks/useSelection';

interface CostFiguresProps {
  priceCents: number;
  usages: readonly MaterialUsage[];
}

export function CostFigures({ priceCents, usages }: CostFiguresProps): ReactNode {
  const money = useMoneyFormat();
  const costCents = computeProductCost(usages);
  const profitCents = priceCents - costCents;
  const color = profitCents < 0 ? 'expense' : 'text';
  return (
    <FigureRow
      variant="row"
      figures={[
        { label: 'Cost to make', text: money.formatAmount(costCents) },
        { label: 'Profit per unit', text: money.formatAmount(profitCents), color },
        { label: 'Margin', text: formatMargin(profitCents, priceCents), color },
      ]}
    />
  );
}

export function DeletedMaterialWarning({ material }: Pick<MaterialUsage, 'material'>): ReactNode {
  if (material.deletedAt === null) return null;
  return <WarningMessage text={`${material.name} was deleted and is left out of this cost.`} />;
}
