import { StyleSheet } from 'react-native';
import { Button } from '@kit/Button';
import { Body, Screen } from '@kit/Screen';
import { Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';
import { useToast } from '@kit/Toast';
import { NO_ADJUSTMENT, readAdjustment } from '../../../utils/forms/stockForm.js';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { useForm } from '@shop/forms/useForm';
import { PagedList } from '@shop/PagedList';
import { AdjustmentForm } from '@shop/products/AdjustmentForm';
import { MovementRow } from '@shop/products/MovementRow';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useAdjustStockMutation } from '../../state/productsApi';
import { useMovements } from '../../state/views';
import { BackHeader } from '../headers';
import { useCreate } from '../useCreate';
import { useLeaveGuard } from '../useLeaveGuard';
import { WithProduct } from './WithProduct';

const styles = StyleSheet.create({ top: { padding: space.lg, paddingBottom: space.sm } });

/** @param {{ item: import('../../../utils/types.js').Movement }} row */
const renderMovement = ({ item }) => <MovementRow movement={item} />;

/** @param {{ product: import('../../../utils/types.js').Product }} props */
function StockAdjuster({ product }) {
  const { t, format } = useWords();
  const toast = useToast();
  const online = useOnline();
  const create = useCreate();
  const [adjustStock] = useAdjustStockMutation();
  const movements = useMovements(product.id);
  const form = useForm(NO_ADJUSTMENT, readAdjustment);
  useLeaveGuard(form.values.delta !== '');

  /** @param {import('../../../utils/schemas.js').MovementInput} data */
  const save = (data) =>
    create((idempotencyKey) => adjustStock({ id: product.id, data, idempotencyKey }), {
      onCreated({ stock }) {
        toast(t('stock.saved', { stock: format.whole(stock) }));
        form.reset(NO_ADJUSTMENT);
      },
      onAlreadySaved: () => form.reset(NO_ADJUSTMENT),
    });

  return (
    <Screen
      header={<BackHeader title={t('stock.title')} />}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button
            label={t('common.save')}
            busy={form.saving}
            disabled={!online}
            onPress={() => form.submit(save)}
          />
        </>
      }
    >
      <Body>
        <PagedList
          list={movements}
          renderItem={renderMovement}
          empty={{ icon: 'list', tone: 'neutral', title: t('stock.empty'), hint: t('stock.emptyHint') }}
          header={
            <Stack gap="lg" style={styles.top}>
              <AdjustmentForm product={product} form={form} />
              <Text role="heading" size="title" strong>
                {t('stock.movements')}
              </Text>
            </Stack>
          }
        />
      </Body>
    </Screen>
  );
}

/** @param {import('../routes').ScreenProps<'StockAdjust'>} props */
export function StockAdjustScreen({ route }) {
  const { t } = useWords();
  return (
    <WithProduct id={route.params.id} title={t('stock.title')}>
      {(product) => <StockAdjuster product={product} />}
    </WithProduct>
  );
}
