import { Button } from '@kit/Button';
import { Card } from '@kit/Card';
import { Page, Screen } from '@kit/Screen';
import { Row } from '@kit/Stack';
import { useToast } from '@kit/Toast';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { StoreForm, useStoreForm } from '@shop/StoreForm';
import { useWords } from '../../i18n/useWords';
import { useChangeStoreMutation } from '../../state/accountApi';
import { useOnline } from '../../state/hooks';
import { asFailure } from '../../state/views';
import { TabHeader } from '../headers';
import { useAskToLeave } from '../useLeaveGuard';

/** @import { Store } from '../../../utils/types.js' */

/** @param {{ store: Store, onDone: () => void }} props */
export function StoreEditor({ store, onDone }) {
  const { t } = useWords();
  const toast = useToast();
  const online = useOnline();
  const [changeStore] = useChangeStoreMutation();
  const form = useStoreForm(store);
  const mayLeave = useAskToLeave(form.dirty);

  /** @param {import('../../../utils/schemas.js').StoreInput} details */
  async function save(details) {
    const { error } = await changeStore(details);
    if (error) return asFailure(error);
    toast(t('more.saved'));
    return onDone();
  }

  return (
    <Screen
      inTabs
      header={<TabHeader title={t('more.store')} />}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Row wrap even>
            <Button
              grow
              kind="secondary"
              label={t('common.cancel')}
              onPress={async () => (await mayLeave()) && onDone()}
            />
            <Button
              grow
              label={t('common.save')}
              busy={form.saving}
              disabled={!online}
              onPress={() => form.submit(save)}
            />
          </Row>
        </>
      }
    >
      <Page>
        <Card>
          <StoreForm form={form} />
        </Card>
      </Page>
    </Screen>
  );
}
