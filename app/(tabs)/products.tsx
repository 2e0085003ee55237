import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MaterialList } from '@/components/products/MaterialList';
import { MaterialSheet } from '@/components/products/MaterialSheet';
import { ProductList } from '@/components/products/ProductList';
import { ChipGroup, type Option } from '@/components/ui/Chip';
import { LinkButton } from '@/components/ui/LinkButton';
import { layout } from '@/theme/layout';

type Section = 'product' | 'material';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'product', label: 'Products' },
  { value: 'material', label: 'Materials' },
];

export default function ProductsScreen(): ReactNode {
  const [section, setSection] = useState<Section>('product');
  const [isAddingMaterial, setIsAddingMaterial] = useState(false);

  function startAdding(): void {
    if (section === 'product') router.navigate('/product/new');
    else setIsAddingMaterial(true);
  }

  return (
    <>
      <View style={[layout.spreadRow, layout.toolbar]}>
        <ChipGroup options={SECTION_OPTIONS} value={section} onChange={setSection} />
        <LinkButton label={`+ Add ${section}`} onPress={startAdding} />
      </View>
      {section === 'product' ? (
        <ProductList onAdd={startAdding} />
      ) : (
        <MaterialList onAdd={startAdding} />
      )}
      {isAddingMaterial && <MaterialSheet onClose={() => setIsAddingMaterial(false)} />}
    </>
  );
}
