import { Button } from '@kit/Button';
import { useConfirm } from '@kit/Confirm';
import { Notice } from '@kit/Notice';
import { Page, Screen } from '@kit/Screen';
import { useToast } from '@kit/Toast';
import { fieldErrorsOf } from '../../../utils/failure.js';
import { productChange } from '../../../utils/forms/productForm.js';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { DiscountsCard } from '@shop/products/DiscountsCard';
import { PhotosCard } from '@shop/products/PhotosCard';
import { DetailsCard, EssentialsCard } from '@shop/products/ProductFields';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import {
  useChangeProductMutation,
  useCreateProductMutation,
  useDeleteProductMutation,
} from '../../state/productsApi';
import { asFailure, useCategories } from '../../state/views';
import { BackHeader } from '../headers';
import { useCreate } from '../useCreate';
import { useLeaveGuard } from '../useLeaveGuard';
import { usePhotos } from './usePhotos';
import { useProductForm } from './useProductForm';
import { WithProduct } from './WithProduct';

/** @import { Failure } from '../../../utils/failure.js' */
/** @import { ProductInput } from '../../../utils/schemas.js' */
/** @import { Product } from '../../../utils/types.js' */
/** @typedef {import('../routes').ScreenProps<'ProductEdit'>} Props */

/**
 * A price cut is refused because of a discount further down the form, so the reason names it.
 * @param {{ failure: Failure | undefined }} props
 */
function ProductFailure({ failure }) {
  const { t } = useWords();
  const blamed = fieldErrorsOf(failure).find(({ code }) => code === 'not_below_price');
  if (!blamed) return <FailureNotice failure={failure} />;
  return <Notice text={t('discounts.notBelowPrice', { place: Number(/\d+/.exec(blamed.field)) + 1 })} />;
}

/** @param {Pick<Props, 'navigation'> & { product?: Product }} props */
function ProductEditor({ navigation, product }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const categories = useCategories();
  const form = useProductForm(product);
  const photos = usePhotos(form);
  const release = useLeaveGuard(form.dirty);
  const create = useCreate();
  const [createProduct] = useCreateProductMutation();
  const [changeProduct] = useChangeProductMutation();
  const [deleteProduct, deleting] = useDeleteProductMutation();

  /** @param {string} done */
  function finish(done) {
    toast(done);
    release();
    navigation.goBack();
  }

  /** @param {ProductInput} data */
  const saveNew = (data) =>
    create((idempotencyKey) => createProduct({ data, idempotencyKey }), {
      onCreated: () => finish(t('product.saved')),
      onAlreadySaved(id) {
        release();
        navigation.replace('ProductEdit', { id });
      },
    });

  /** @param {string} id @param {ProductInput} whole */
  async function saveChange(id, whole) {
    const failure = asFailure(
      (await changeProduct({ id, data: productChange(whole, form.values, form.seen) })).error,
    );
    if (!failure) finish(t('product.saved'));
    // The owner now knows the new stock, so saving again is their decision.
    if (failure?.code === 'stock_changed')
      form.setSeen((seen) => ({ ...seen, stock: String(failure.details.stock) }));
    return failure;
  }

  /** @param {ProductInput} fields */
  async function save(fields) {
    deleting.reset();
    const imageIds = await photos.imageIds();
    if (!imageIds) return undefined;
    return product ? saveChange(product.id, { ...fields, imageIds }) : saveNew({ ...fields, imageIds });
  }

  /** @param {string} id */
  async function remove(id) {
    const question = {
      title: t('product.deleteTitle'),
      message: t('product.deleteMessage'),
      yes: t('product.deleteYes'),
      no: t('common.cancel'),
      danger: true,
    };
    const outcome = (await confirm(question)) && (await deleteProduct(id)).data?.outcome;
    if (outcome === 'deleted') finish(t('product.deleted'));
    if (outcome === 'deactivated')
      confirm({
        title: t('product.deactivatedTitle'),
        message: t('product.deactivatedMessage'),
        yes: t('common.done'),
      });
  }

  return (
    <Screen
      header={<BackHeader title={t(product ? 'product.editTitle' : 'product.newTitle')} />}
      footer={
        <>
          {photos.failed ? (
            <Notice text={t('photos.unsent')} />
          ) : (
            <ProductFailure failure={asFailure(deleting.error) ?? form.failure} />
          )}
          <Button
            label={t('common.save')}
            busy={form.saving}
            disabled={!online || photos.picking}
            onPress={() => form.submit(save)}
          />
        </>
      }
    >
      <Page>
        <EssentialsCard
          form={form}
          onAdjustStock={product && (() => navigation.navigate('StockAdjust', { id: product.id }))}
        />
        <PhotosCard {...photos.card} disabled={!online || photos.picking} />
        <DiscountsCard form={form} />
        <DetailsCard form={form} categories={categories} />
        {product && (
          <Button
            kind="danger"
            icon="trash-2"
            label={t('product.delete')}
            busy={deleting.isLoading}
            disabled={!online}
            onPress={() => remove(product.id)}
          />
        )}
      </Page>
    </Screen>
  );
}

/** @param {Props} props */
export function ProductEditScreen({ navigation, route }) {
  const { t } = useWords();
  const id = route.params?.id;
  if (!id) return <ProductEditor navigation={navigation} />;
  return (
    <WithProduct id={id} title={t('product.editTitle')}>
      {(product) => <ProductEditor navigation={navigation} product={product} />}
    </WithProduct>
  );
}
