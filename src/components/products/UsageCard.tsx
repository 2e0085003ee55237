import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { computeProductCost, formatPackCost } from '@/domain/costing';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';
import { DeletedMaterialWarning } from './CostFigures';
import type { UsageLine } from './useProductForm';

interface UsageCardProps {
  line: UsageLine;
  onChangeQuantity: (text: string) => void;
  onRemove: () => void;
}

export function UsageCard({ line, onChangeQuantity, onRemove }: UsageCardProps): ReactNode {
  const { material, quantityText, usage, error } = line;
  const money = useMoneyFormat();
  return (
    <Card>
      <View style={layout.row}>
        <RowContent title={material.name} caption={formatPackCost(material, money)} />
        <IconButton
          icon="close"
          label={`Remove ${material.name}`}
          color="muted"
          onPress={onRemove}
        />
      </View>
      <DeletedMaterialWarning material={material} />
      {material.deletedAt === null && (
        <View style={layout.spreadRow}>
          <TextField
            label={`Quantity of ${material.name}`}
            isLabelHidden
            placeholder="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            value={quantityText}
            error={error}
            onChangeText={onChangeQuantity}
            style={styles.quantity}
          />
          <Text color="muted" style={styles.unit}>
            {material.unit} used
          </Text>
          {usage && <Amount text={money.formatAmount(computeProductCost([usage]))} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: { width: '42%' },
  unit: { flexGrow: 1, flexShrink: 1 },
});
