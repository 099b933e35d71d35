import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import { Divider } from '@kit/Card';
import { useConfirm } from '@kit/Confirm';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/Page';
import { Screen } from '@kit/Screen';
import { useToast } from '@kit/Toast';
import { AreaFields } from '@shop/areas/AreaFields';
import { OutlineField } from '@shop/areas/OutlineField';
import { useAreaForm } from '@shop/areas/useAreaForm';
import { LIMITS } from '../../../utils/limits.js';
import { isolate } from '../../i18n';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import {
  useAreas,
  useChangeAreaMutation,
  useCreateAreaMutation,
  useDeleteAreaMutation,
  usePromotions,
} from '../../state/termsApi';
import { useMapSetting } from '../../state/useMapSetting';
import { useWrite } from '../../state/useWrite';
import { useStore } from '../../state/views';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useAttempt } from '../useAttempt';
import { useLeaveGuard } from '../useLeaveGuard';
import { Waiting } from '../Waiting';

/** @import { Area, Promotion } from '../../../utils/types.js' */
/** @typedef {import('../routes').ScreenProps<'AreaEdit'>} Props */

/**
 * What deleting an area does, to orders and to the promotions that target it.
 * @param {import('../../i18n/useWords').Words} words
 * @param {string} areaId
 * @param {Promotion[]} promotions
 */
function deletionText({ t }, areaId, promotions) {
  const targeting = promotions.filter(({ areaIds }) => areaIds.includes(areaId));
  const lines = targeting.map(({ title, areaIds }) =>
    areaIds.length === 1 ? t('areas.leftWithNone', { title }) : isolate(title),
  );
  const list = [t('areas.targetedBy'), ...lines.map((line) => `• ${line}`)].join('\n');
  return [t('areas.deleteMessage'), ...(targeting.length > 0 ? [list] : [])].join('\n\n');
}

/** @param {{ areas: Area[], area?: Area, deleted: boolean }} props */
function AreaEditor({ areas, area, deleted }) {
  const words = useWords();
  const { t } = words;
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const setting = useMapSetting();
  const { promotions = [] } = usePromotions();
  const form = useAreaForm(area, setting.storePin);
  const deletion = useAttempt();
  const busy = form.saving || deletion.running === true;
  const leave = useLeaveGuard({ dirty: form.dirty && !deleted, saving: busy });
  const write = useWrite((id) => !area && leave.replace('AreaEdit', { id }));
  const [createArea] = useCreateAreaMutation();
  const [changeArea] = useChangeAreaMutation();
  const [deleteArea] = useDeleteAreaMutation();

  const place = areas.findIndex(({ id }) => id === area?.id);
  const earlier = useMemo(() => (place < 0 ? areas : areas.slice(0, place)), [areas, place]);
  const noRoom = !area && !busy && areas.length >= LIMITS.areas;

  /** @param {string} done */
  function finish(done) {
    toast(done);
    leave.close();
  }

  function save() {
    deletion.forget();
    form.submit((fields, { changed, seen }) =>
      write({
        about: t('areas.about', { name: fields.name }),
        subjectId: area?.id,
        request: (idempotencyKey) =>
          area
            ? changeArea({ id: area.id, data: { ...pick(fields, changed), seen }, idempotencyKey })
            : createArea({ data: fields, idempotencyKey }),
        onSaved: () => finish(t('areas.saved')),
      }),
    );
  }

  /** @param {Area} doomed */
  async function remove({ id, name }) {
    const question = {
      title: t('areas.deleteTitle', { name }),
      message: deletionText(words, id, promotions),
      yes: t('areas.deleteYes'),
      no: t('common.cancel'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletion.run('delete', () =>
      write({
        about: t('areas.aboutDeleting', { name }),
        subjectId: id,
        request: (idempotencyKey) => deleteArea({ id, idempotencyKey }),
        onSaved: () => finish(t('areas.deleted')),
      }),
    );
  }

  /** @returns {import('../../../utils/failure.js').Failure | undefined} */
  function failure() {
    if (deleted && !busy) return { code: 'not_found' };
    return noRoom ? undefined : (deletion.failure ?? form.failure);
  }

  /** @type {import('@kit/Menu').MenuItem[] | undefined} */
  const menu = area && [
    {
      icon: 'trash-2',
      label: t('areas.delete'),
      danger: true,
      disabled: !online || deleted || busy,
      onPress: () => remove(area),
    },
  ];

  return (
    <Screen
      form={{ saving: busy, attempts: form.attempts }}
      header={<BackHeader title={t(area ? 'areas.editTitle' : 'areas.newTitle')} menu={menu} />}
      footer={
        <>
          {noRoom && <Notice text={t('areas.most', { limit: LIMITS.areas })} />}
          <SaveFooter
            label={t('areas.save')}
            failure={failure()}
            saving={form.saving}
            disabled={deleted || noRoom}
            onSave={save}
          />
        </>
      }
    >
      <Page>
        <OutlineField
          form={form}
          setting={setting}
          others={areas.filter(({ id, active }) => active && id !== area?.id)}
        />
        <Divider />
        <AreaFields form={form} earlier={earlier} />
      </Page>
    </Screen>
  );
}

/** If the area is deleted elsewhere, the screen stays, and says so. @param {Props} props */
export function AreaEditScreen({ route }) {
  const { t } = useWords();
  const id = route.params?.id;
  const { areas, failure, refetch } = useAreas();
  // A new area starts around the store's pin, where that can be had.
  const { store, failure: noStore } = useStore();
  const stored = areas?.find((area) => area.id === id);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);

  const area = stored ?? last;
  const isMissing = id !== undefined && !area;
  if (areas && !isMissing && (store || noStore))
    return <AreaEditor areas={areas} area={area} deleted={area !== stored} />;
  return (
    <Waiting
      title={t(id ? 'areas.editTitle' : 'areas.newTitle')}
      failure={failure ?? (areas && isMissing ? { code: 'not_found' } : undefined)}
      onRetry={refetch}
    />
  );
}
