import pick from 'lodash/pick';
import { useToast } from '@kit/overlays/Toast';
import { useChangeStoreMutation } from '../../state/requests/accountApi';
import { useWrite } from '../../state/useWrite';
import { useLeaveGuard } from '../useLeaveGuard';

/** @import { Store } from '../../../utils/types.js' */

/**
 * Gives the function that saves what a form changed of the store, and closes its screen.
 * @param {ReturnType<typeof import('@shop/forms/useEditForm').useEditForm<Store, any, any>>} form
 * @param {{ about: string, done: string }} texts
 */
export function useStoreSave(form, { about, done }) {
  const toast = useToast();
  const write = useWrite();
  const [changeStore] = useChangeStoreMutation();
  const { close } = useLeaveGuard(form);
  return () =>
    form.submit((fields, { changed, seen }) =>
      write({
        about,
        subjectId: form.base?.id,
        request: (idempotencyKey) =>
          changeStore({ data: { ...pick(fields, changed), seen }, idempotencyKey }),
        onSaved() {
          toast(done);
          close();
        },
      }),
    );
}
