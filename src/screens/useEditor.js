import { useState } from 'react';
import { useConfirm } from '@kit/overlays/Confirm';
import { useToast } from '@kit/overlays/Toast';
import { useWords } from '../i18n/useWords';
import { useOnline } from '../state/hooks';
import { useWrite } from '../state/useWrite';
import { useAttempt } from './useAttempt';
import { useLeaveGuard } from './useLeaveGuard';

/** @import { Failure } from '../../utils/failure.js' */
/** @import { Change } from '../state/useWrite' */

/**
 * The last copy of a record, so that its editor stays open when it is deleted elsewhere.
 * @template Stored
 * @param {Stored | undefined} stored
 */
export function useLastCopy(stored) {
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  return stored ?? last;
}

/**
 * What a screen that creates, changes and deletes one record does around its form.
 * @param {object} editor
 * @param {'ProductEdit' | 'AreaEdit' | 'PromotionEdit'} editor.screen Reopened on a new record that is found saved late.
 * @param {import('@kit/FormState').FormState & { dirty: boolean, failure: Failure | undefined }} editor.form
 * @param {string | undefined} editor.id None for a new record.
 * @param {boolean | undefined} editor.deleted
 */
export function useEditor({ screen, form, id: subjectId, deleted }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const deletion = useAttempt();
  const saving = form.saving || deletion.running === true;
  const leave = useLeaveGuard({ dirty: form.dirty && !deleted, saving });
  const write = useWrite((id) => !subjectId && leave.replace(screen, { id }));

  /** @type {Failure | undefined} */
  const failure = deleted && !saving ? { code: 'not_found' } : (deletion.failure ?? form.failure);

  return {
    /** For the `Screen`. */
    state: { saving, attempts: form.attempts },
    /** For the `SaveFooter`. */
    footer: { failure, saving, disabled: deleted },

    /** Says what was done, and closes the screen. @param {string} done */
    finish(done) {
      toast(done);
      leave.close();
    },

    /** @template Reply @param {Omit<Change<Reply>, 'subjectId'>} change */
    save(change) {
      deletion.forget();
      return write({ ...change, subjectId });
    },

    /**
     * The header's menu, whose one entry asks and then deletes.
     * @template Reply
     * @param {Omit<Change<Reply>, 'subjectId'> & { label: string, question: { title: string, message: string } }} change
     * @returns {import('@kit/overlays/Menu').MenuItem[]}
     */
    menuToDelete: ({ label, question, ...change }) => [
      {
        icon: 'trash-2',
        label,
        danger: true,
        disabled: !online || deleted || saving,
        async onPress() {
          if (await confirm({ ...question, yes: t('common.delete'), no: t('common.cancel'), danger: true }))
            await deletion.run('delete', () => write({ ...change, subjectId }));
        },
      },
    ],
  };
}
