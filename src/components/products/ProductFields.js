import { Button } from '@kit/Button';
import { Card } from '@kit/Card';
import { TextField } from '@kit/fields/TextField';
import { Toggle } from '@kit/fields/Toggle';
import { useWords } from '../../i18n/useWords';
import { AmountField, CountField } from '../forms/fields';
import { CategoryField } from './CategoryField';

/** @import { ProductForm } from './DiscountsCard' */

/** What every product needs. @param {{ form: ProductForm, onAdjustStock?: () => void }} props */
export function EssentialsCard({ form, onAdjustStock }) {
  const { t } = useWords();
  return (
    <Card>
      <TextField label={t('product.name')} {...form.field('name')} />
      <AmountField label={t('product.price')} {...form.field('price', { isAmount: true })} />
      <CountField label={t('product.stock')} {...form.field('stock')} />
      {onAdjustStock && (
        <Button kind="secondary" icon="sliders" label={t('stock.title')} onPress={onAdjustStock} />
      )}
    </Card>
  );
}

/** @param {{ form: ProductForm, categories: string[] }} props */
export function DetailsCard({ form, categories }) {
  const { t } = useWords();
  return (
    <Card title={t('product.details')}>
      <CategoryField categories={categories} field={form.field('category')} />
      <TextField
        label={t('product.description')}
        multiline
        numberOfLines={5}
        {...form.field('description')}
      />
      <CountField
        label={t('product.threshold')}
        hint={t('product.thresholdHint')}
        placeholder="0"
        {...form.field('lowStockThreshold')}
      />
      <Toggle
        label={t('product.active')}
        hint={t('product.activeHint')}
        value={form.values.active}
        onChange={(active) => form.set('active', active)}
      />
    </Card>
  );
}
