import pick from 'lodash/pick';
import { Card } from '@kit/Card';
import { Page } from '@kit/Page';
import { Screen } from '@kit/Screen';
import { useToast } from '@kit/Toast';
import { Pending } from '@shop/Pending';
import { StoreForm, useStoreForm } from '@shop/StoreForm';
import { useWords } from '../../i18n/useWords';
import { useChangeStoreMutation } from '../../state/accountApi';
import { useWrite } from '../../state/useWrite';
import { useStore } from '../../state/views';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useLeaveGuard } from '../useLeaveGuard';

/** @param {{ store: import('../../../utils/types.js').Store }} props */
function StoreEditor({ store }) {
  const { t } = useWords();
  const toast = useToast();
  const write = useWrite();
  const [changeStore] = useChangeStoreMutation();
  const form = useStoreForm(store);
  const { close } = useLeaveGuard(form);

  const save = () =>
    form.submit((details, { changed, seen }) =>
      write({
        about: t('more.store'),
        subjectId: store.id,
        request: (idempotencyKey) =>
          changeStore({ data: { ...pick(details, changed), seen }, idempotencyKey }),
        onSaved() {
          toast(t('more.saved'));
          close();
        },
      }),
    );

  return (
    <Screen
      form={form}
      header={<BackHeader title={t('more.store')} />}
      footer={<SaveFooter failure={form.failure} saving={form.saving} onSave={save} />}
    >
      <Page>
        <Card>
          <StoreForm form={form} />
        </Card>
      </Page>
    </Screen>
  );
}

export function StoreEditScreen() {
  const { t } = useWords();
  const { store, failure, refetch } = useStore();
  if (store) return <StoreEditor store={store} />;
  return (
    <Screen header={<BackHeader title={t('more.store')} />}>
      <Pending failure={failure} onRetry={refetch} />
    </Screen>
  );
}
