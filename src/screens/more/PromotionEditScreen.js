import pick from 'lodash/pick';
import { useState } from 'react';
import { useConfirm } from '@kit/Confirm';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/Page';
import { Screen } from '@kit/Screen';
import { useToast } from '@kit/Toast';
import { PromotionFields } from '@shop/promotions/PromotionFields';
import { givenText } from '@shop/promotions/promotionText';
import { usePromotionForm } from '@shop/promotions/usePromotionForm';
import { useWords } from '../../i18n/useWords';
import { useAppSelector, useOnline } from '../../state/hooks';
import {
  useAreas,
  useChangePromotionMutation,
  useCreatePromotionMutation,
  useDeletePromotionMutation,
  usePromotions,
} from '../../state/termsApi';
import { useWrite } from '../../state/useWrite';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useAttempt } from '../useAttempt';
import { useLeaveGuard } from '../useLeaveGuard';
import { Waiting } from '../Waiting';
import { PromotionProducts } from './PromotionProducts';

/** @import { Area, Promotion } from '../../../utils/types.js' */
/** @typedef {import('../routes').ScreenProps<'PromotionEdit'>} Props */

/** @param {Pick<Props, 'navigation'> & { promotion?: Promotion, deleted: boolean, areas: Area[] }} props */
function PromotionEditor({ navigation, promotion, deleted, areas }) {
  const words = useWords();
  const { t } = words;
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const deletedProducts = useAppSelector((state) => state.deletedProducts);
  const form = usePromotionForm(promotion, { areas, deletedProducts });
  const [choosing, setChoosing] = useState(false);
  const deletion = useAttempt();
  const busy = form.saving || deletion.running === true;
  const leave = useLeaveGuard({ dirty: form.dirty && !deleted, saving: busy });
  const write = useWrite((id) => !promotion && leave.replace('PromotionEdit', { id }));
  const [createPromotion] = useCreatePromotionMutation();
  const [changePromotion] = useChangePromotionMutation();
  const [deletePromotion] = useDeletePromotionMutation();

  /** @param {string} done */
  function finish(done) {
    toast(done);
    leave.close();
  }

  function save() {
    deletion.forget();
    form.submit((data, { changed, seen }) =>
      write({
        about: t('promotion.about', { title: data.title }),
        subjectId: promotion?.id,
        request: (idempotencyKey) =>
          promotion
            ? changePromotion({ id: promotion.id, data: { ...pick(data, changed), seen }, idempotencyKey })
            : createPromotion({ data, idempotencyKey }),
        onSaved: () => finish(t('promotion.saved')),
      }),
    );
  }

  /** @param {Promotion} doomed */
  async function remove({ id, title }) {
    const question = {
      title: t('promotion.deleteTitle'),
      message: t('promotion.deleteMessage'),
      yes: t('promotion.deleteYes'),
      no: t('common.cancel'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletion.run('delete', () =>
      write({
        about: t('promotion.aboutDeleting', { title }),
        subjectId: id,
        request: (idempotencyKey) => deletePromotion({ id, idempotencyKey }),
        onSaved: () => finish(t('promotion.deleted')),
      }),
    );
  }

  /** @type {import('@kit/Menu').MenuItem[] | undefined} */
  const menu = promotion && [
    {
      icon: 'trash-2',
      label: t('promotion.delete'),
      danger: true,
      disabled: !online || deleted || busy,
      onPress: () => remove(promotion),
    },
  ];

  return (
    <Screen
      form={{ saving: busy, attempts: form.attempts }}
      header={<BackHeader title={t(promotion ? 'promotion.title' : 'promotions.add')} menu={menu} />}
      footer={
        <SaveFooter
          failure={deleted && !busy ? { code: 'not_found' } : (deletion.failure ?? form.failure)}
          saving={busy}
          disabled={deleted}
          onSave={save}
        />
      }
    >
      <Page>
        {promotion && promotion.orderCount > 0 && (
          <Notice tone="success" icon="gift" text={givenText(words, promotion)} />
        )}
        <PromotionFields
          form={form}
          areas={areas}
          onAddArea={() => navigation.navigate('Areas')}
          onChooseProducts={() => setChoosing(true)}
        />
      </Page>
      {choosing && (
        <PromotionProducts
          chosen={form.values.productIds ?? []}
          onChange={(ids) => form.set('productIds', ids)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

/** If the promotion is deleted while it is open, the form stays, and is told. @param {Props} props */
export function PromotionEditScreen({ navigation, route }) {
  const { t } = useWords();
  const id = route.params?.id;
  const { areas, ...areasQuery } = useAreas();
  const { promotions, ...promotionsQuery } = usePromotions();
  const promotion = promotions?.find((other) => other.id === id);
  const [last, setLast] = useState(promotion);
  if (promotion && promotion !== last) setLast(promotion);
  const deleted = Boolean(id && promotions && !promotion);

  if (areas && (last || !id))
    return (
      <PromotionEditor
        navigation={navigation}
        promotion={promotion ?? last}
        deleted={deleted}
        areas={areas}
      />
    );
  return (
    <Waiting
      title={t('promotion.title')}
      failure={promotionsQuery.failure ?? areasQuery.failure ?? (deleted ? { code: 'not_found' } : undefined)}
      onRetry={() => Promise.all([areasQuery.refetch(), promotionsQuery.refetch()])}
    />
  );
}
