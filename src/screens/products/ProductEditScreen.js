import { useConfirm } from '@kit/Confirm';
import { Page } from '@kit/Page';
import { Screen } from '@kit/Screen';
import { useToast } from '@kit/Toast';
import { productChange } from '../../../utils/forms/productForm.js';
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
import { useWrite } from '../../state/useWrite';
import { useCategories } from '../../state/views';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useAttempt } from '../useAttempt';
import { useLeaveGuard } from '../useLeaveGuard';
import { usePhotos } from './usePhotos';
import { useProductForm } from './useProductForm';
import { WithProduct } from './WithProduct';

/** @import { Product } from '../../../utils/types.js' */
/** @typedef {import('../routes').ScreenProps<'ProductEdit'>} Props */

/** @param {Props & { product?: Product, deleted?: boolean }} props */
function ProductEditor({ navigation, route, product, deleted }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const categories = useCategories();
  const form = useProductForm(product, route.params?.category);
  const photos = usePhotos(form);
  const deletion = useAttempt();
  const busy = form.saving || deletion.running === true;
  const leave = useLeaveGuard({ dirty: form.dirty && !deleted, saving: busy });
  const write = useWrite((id) => !product && leave.replace('ProductEdit', { id }));
  const [createProduct] = useCreateProductMutation();
  const [changeProduct] = useChangeProductMutation();
  const [deleteProduct] = useDeleteProductMutation();

  /** @param {string} done */
  function finish(done) {
    toast(done);
    leave.close();
  }

  function save() {
    deletion.forget();
    form.submit((fields, edit) =>
      write({
        about: t('product.about', { name: fields.name }),
        subjectId: product?.id,
        async request(idempotencyKey) {
          const imageIds = await photos.imageIds();
          if (!imageIds) return { error: { code: 'photo_unsent' } };
          const data = { ...fields, imageIds };
          return product
            ? changeProduct({ id: product.id, data: productChange(data, edit), idempotencyKey })
            : createProduct({ data, idempotencyKey });
        },
        onSaved: () => finish(t('product.saved')),
      }),
    );
  }

  /** @param {Product} doomed */
  async function remove({ id, name }) {
    const question = {
      title: t('product.deleteTitle'),
      message: t('product.deleteMessage'),
      yes: t('product.deleteYes'),
      no: t('common.cancel'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletion.run('delete', () =>
      write({
        about: t('product.aboutDeleting', { name }),
        subjectId: id,
        request: (idempotencyKey) => deleteProduct({ id, idempotencyKey }),
        onSaved({ outcome }) {
          if (outcome === 'deleted') return finish(t('product.deleted'));
          confirm({
            title: t('product.deactivatedTitle'),
            message: t('product.deactivatedMessage'),
            yes: t('common.done'),
          });
        },
      }),
    );
  }

  /** @returns {import('../../../utils/failure.js').Failure | undefined} */
  function failure() {
    if (deleted && !busy) return { code: 'not_found' };
    if (photos.failed) return { code: 'photo_unsent' };
    return deletion.failure ?? (form.failure?.code === 'photo_unsent' ? undefined : form.failure);
  }

  return (
    <Screen
      form={{ saving: busy, attempts: form.attempts }}
      header={
        <BackHeader
          title={t(product ? 'product.editTitle' : 'product.newTitle')}
          menu={
            product && [
              {
                icon: 'trash-2',
                label: t('product.delete'),
                danger: true,
                disabled: !online || deleted || busy,
                onPress: () => remove(product),
              },
            ]
          }
        />
      }
      footer={
        <SaveFooter
          failure={failure()}
          label={deletion.running ? t('product.delete') : undefined}
          saving={busy}
          disabled={deleted || photos.picking}
          onSave={save}
        />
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
      </Page>
    </Screen>
  );
}

/** @param {Props} props */
export function ProductEditScreen(props) {
  const { t } = useWords();
  const id = props.route.params?.id;
  if (!id) return <ProductEditor {...props} />;
  return (
    <WithProduct id={id} title={t('product.editTitle')}>
      {(product, deleted) => <ProductEditor {...props} product={product} deleted={deleted} />}
    </WithProduct>
  );
}
