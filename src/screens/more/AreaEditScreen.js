import pick from 'lodash/pick';
import { useMemo } from 'react';
import { Divider } from '@kit/Card';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { AreaFields } from '@shop/areas/AreaFields';
import { OutlineField } from '@shop/areas/OutlineField';
import { useAreaForm } from '@shop/areas/useAreaForm';
import { LIMITS } from '../../../utils/limits.js';
import { isolate } from '../../i18n';
import { useWords } from '../../i18n/useWords';
import {
  useChangeAreaMutation,
  useCreateAreaMutation,
  useDeleteAreaMutation,
} from '../../state/requests/termsApi';
import { useMapSetting } from '../../state/views/useMapSetting';
import { useAreas, usePromotions, useStore } from '../../state/views/store';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useEditor, useLastCopy } from '../useEditor';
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
  const setting = useMapSetting();
  const { promotions = [] } = usePromotions();
  const form = useAreaForm(area, setting.storePin);
  const editor = useEditor({ screen: 'AreaEdit', form, id: area?.id, deleted });
  const [createArea] = useCreateAreaMutation();
  const [changeArea] = useChangeAreaMutation();
  const [deleteArea] = useDeleteAreaMutation();

  const place = areas.findIndex(({ id }) => id === area?.id);
  const earlier = useMemo(() => (place < 0 ? areas : areas.slice(0, place)), [areas, place]);
  const noRoom = !area && !form.saving && areas.length >= LIMITS.areas;

  const save = () =>
    form.submit((fields, { changed, seen }) =>
      editor.save({
        about: t('areas.about', { name: fields.name }),
        request: (idempotencyKey) =>
          area
            ? changeArea({ id: area.id, data: { ...pick(fields, changed), seen }, idempotencyKey })
            : createArea({ data: fields, idempotencyKey }),
        onSaved: () => editor.finish(t('areas.saved')),
      }),
    );

  const menu =
    area &&
    editor.menuToDelete({
      label: t('areas.delete'),
      question: {
        title: t('areas.deleteTitle', { name: area.name }),
        message: deletionText(words, area.id, promotions),
      },
      about: t('areas.aboutDeleting', { name: area.name }),
      request: (idempotencyKey) => deleteArea({ id: area.id, idempotencyKey }),
      onSaved: () => editor.finish(t('areas.deleted')),
    });

  return (
    <Screen
      form={editor.state}
      header={<BackHeader title={t(area ? 'areas.editTitle' : 'areas.newTitle')} menu={menu} />}
      footer={
        <>
          {noRoom && <Notice text={t('areas.most', { limit: LIMITS.areas })} />}
          <SaveFooter
            label={t('areas.save')}
            {...editor.footer}
            {...(noRoom && { failure: undefined, disabled: true })}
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
  const area = useLastCopy(stored);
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
