import { useState } from 'react';
import { Button } from '@kit/Button';
import { Card, Divider } from '@kit/Card';
import { CheckBox } from '@kit/fields/CheckBox';
import { Choice } from '@kit/fields/Choice';
import { Field } from '@kit/fields/Field';
import { Notice } from '@kit/Notice';
import { Stack } from '@kit/Stack';
import { TextField } from '@kit/fields/TextField';
import { Toggle } from '@kit/fields/Toggle';
import { toggled, withIds } from '../../../utils/forms/promotionForm.js';
import { useWords } from '../../i18n/useWords';
import { PeriodFields, SavingFields } from '../forms/discountFields';
import { AmountField } from '../forms/fields';

/** @import { PromotionForm } from './usePromotionForm' */

/** @typedef {{ form: PromotionForm, areas: import('../../../utils/types.js').Area[], onAddArea: () => void }} AreaProps */
/** @typedef {{ form: PromotionForm, onChooseProducts: () => void }} ProductProps */

/** @param {AreaProps} props */
function TargetAreas({ form, areas, onAddArea }) {
  const { t } = useWords();
  const { areaIds } = form.values;
  const everyId = areas.map(({ id }) => id);
  const ticked = everyId.filter((id) => areaIds.includes(id));
  const hasAll = ticked.length === everyId.length;
  const error = form.errorAt('areaIds');
  return (
    <Field label={t('promotion.areas')} error={error && ticked.length === 0 ? t('promotion.noArea') : error}>
      {areas.length === 0 ? (
        <Notice
          tone="note"
          text={t('promotions.areaFirst')}
          action={{ label: t('promotions.toAreas'), onPress: onAddArea }}
        />
      ) : (
        <Card flush>
          <Stack role="group" aria-label={t('promotion.areas')}>
            {areas.length > 2 && (
              <>
                <CheckBox
                  label={t('promotion.allAreas')}
                  checked={hasAll}
                  onToggle={() => form.set('areaIds', hasAll ? [] : withIds([], everyId))}
                />
                <Divider />
              </>
            )}
            {areas.map(({ id, name, active }) => (
              <CheckBox
                key={id}
                label={name}
                hint={active ? undefined : t('promotion.areaOff')}
                checked={areaIds.includes(id)}
                onToggle={() => form.set('areaIds', toggled(areaIds, id))}
              />
            ))}
          </Stack>
        </Card>
      )}
    </Field>
  );
}

/** @param {ProductProps} props */
function CoveredProducts({ form, onChooseProducts }) {
  const { t, format } = useWords();
  const { productIds } = form.values;
  // A look at "All products" does not throw away a long choice.
  const [setAside, putAside] = useState(/** @type {string[]} */ ([]));
  const count = productIds?.length;
  const error = form.errorAt('productIds');

  /** @param {'all' | 'some'} scope */
  function cover(scope) {
    if (scope === 'all') {
      if (productIds) putAside(productIds);
      form.set('productIds', null);
    } else if (!productIds) {
      form.set('productIds', setAside);
      if (setAside.length === 0) onChooseProducts();
    }
  }

  return (
    <Field label={t('promotion.products')} error={error && count === 0 ? t('promotion.noProduct') : error}>
      <Stack gap="sm">
        <Choice
          label={t('promotion.products')}
          value={productIds ? 'some' : 'all'}
          options={[
            { value: 'all', label: t('promotions.allProducts') },
            { value: 'some', label: t('promotion.someProducts') },
          ]}
          onChange={cover}
        />
        {count !== undefined && (
          <Button
            kind="secondary"
            icon="check-square"
            label={
              count === 0 ? t('covered.choose') : t('covered.count', { count, total: format.whole(count) })
            }
            onPress={onChooseProducts}
          />
        )}
      </Stack>
    </Field>
  );
}

/** @param {AreaProps & ProductProps} props */
export function PromotionFields({ form, areas, onAddArea, onChooseProducts }) {
  const { t } = useWords();
  return (
    <>
      <TextField label={t('promotion.name')} {...form.field('title')} />
      <SavingFields form={form} terms={form.values} />
      <AmountField
        label={t('promotion.minBasket')}
        hint={t('promotion.minBasketHint')}
        placeholder="0"
        {...form.field('minBasket', { isAmount: true })}
      />
      <PeriodFields form={form} terms={form.values} />
      <TargetAreas form={form} areas={areas} onAddArea={onAddArea} />
      <CoveredProducts form={form} onChooseProducts={onChooseProducts} />
      <Toggle
        label={t('promotion.active')}
        hint={t('promotion.activeHint')}
        value={form.values.active}
        onChange={(active) => form.set('active', active)}
      />
    </>
  );
}
