import { useCallback, useEffect, useState } from 'react';
import { useToast } from '@kit/overlays/Toast';
import { PaidDialog } from '@shop/orders/PaidDialog';
import { ReasonDialog } from '@shop/orders/ReasonDialog';
import { canTakeAction } from '../../../utils/orders/orderStatus.js';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useOnline } from '../../state/hooks';
import { deliveriesApi } from '../../state/requests/deliveriesApi';
import { useKnownDelivery } from '../../state/views/round';
import { useWrite } from '../../state/useWrite';
import { useAttempts } from '../useAttempt';

/** @import { Failure } from '../../../utils/failure.js' */
/** @import { ActionOf, Delivery } from '../../../utils/types.js' */
/** @import { StepDetails } from '../../state/requests/deliveriesApi' */

/** @typedef {ActionOf<'courier'>} Step */
/** @typedef {import('../useAttempt').Attempt<Step>} Attempt */
/** @typedef {(delivery: Delivery, step: Step, details?: StepDetails) => Promise<Failure | undefined>} Send */

const COMMON_REASONS = /** @type {const} */ (['absent', 'noAnswer', 'address', 'refused']);

/**
 * A failure is told while its step can still be taken, or while it explains why that no longer can.
 * @param {Delivery} delivery
 * @param {Attempt | undefined} attempt
 */
export function failureToTell(delivery, { action, failure } = {}) {
  const explains = failure?.code === 'invalid_transition' && failure.details.status === delivery.status;
  return explains || (action && canTakeAction(delivery, action, 'courier')) ? failure : undefined;
}

/**
 * It closes once the step can no longer be taken, by this device's doing or another's.
 * @param {{ id: string, step: Step, send: Send, onClose: () => void }} props
 */
function StepDialog({ id, step, send, onClose }) {
  const { t } = useWords();
  const disabled = !useOnline();
  const delivery = useKnownDelivery(id);
  const possible = delivery !== undefined && canTakeAction(delivery, step, 'courier');
  useEffect(() => {
    if (!possible) onClose();
  }, [possible, onClose]);
  if (!possible) return null;

  if (step === 'deliver') {
    return (
      <PaidDialog
        order={delivery}
        messages={{
          cash: t('deliveries.paidCash', { store: delivery.store.name }),
          card_on_delivery: t('deliveries.paidCard'),
        }}
        disabled={disabled}
        onClose={onClose}
        onConfirm={(payment) => {
          onClose();
          send(delivery, step, payment);
        }}
      />
    );
  }
  return (
    <ReasonDialog
      question={{
        title: t('deliveries.failTitle'),
        label: t('deliveries.failReason'),
        reasons: COMMON_REASONS.map((reason) => t(`deliveries.reasons.${reason}`)),
        yes: t('deliveries.failYes'),
        no: t('common.back'),
      }}
      disabled={disabled}
      onClose={onClose}
      onSend={async (reason) => {
        const failure = await send(delivery, step, reason);
        if (!failure) onClose();
        return failure;
      }}
    />
  );
}

/**
 * A courier's steps, for one delivery or a list of them. Draw `dialog`, which holds the question of a step that asks.
 * @param {ReturnType<typeof import('@kit/list/SteadyRows').useSteadyRows>['keep']} [keep] Holds a list still meanwhile.
 */
export function useSteps(keep) {
  const { t, format } = useWords();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { attempts, run, forget } = /** @type {typeof useAttempts<Step>} */ (useAttempts)();
  const write = useWrite((id) => id && forget(id));
  const [asked, setAsked] = useState(/** @type {{ id: string, step: Step } | null} */ (null));

  const send = useCallback(
    /** @param {Delivery} delivery @param {Step} action @param {StepDetails} [data] */
    ({ id, number, store, total }, action, data) => {
      const attempt = run(id, action, () =>
        write({
          // This reaches the disk, so it names no customer.
          about: [store.name, t('order.number', { number }), t(`deliveries.steps.${action}`)].join(' · '),
          subjectId: id,
          // Untracked, the reply and its customer are not kept.
          request: (idempotencyKey) =>
            dispatch(
              deliveriesApi.endpoints.actOnDelivery.initiate(
                { id, action, data, idempotencyKey },
                { track: false },
              ),
            ),
          onSaved() {
            if (action === 'deliver') toast(t('deliveries.done', { number, total: format.money(total) }));
          },
        }),
      );
      return keep?.(id, attempt) ?? attempt;
    },
    [run, write, keep, dispatch, toast, t, format],
  );

  const take = useCallback(
    (/** @type {Delivery} */ delivery, /** @type {Step} */ step) =>
      void (step === 'pick-up' ? send(delivery, step) : setAsked({ id: delivery.id, step })),
    [send],
  );

  // A slow answer to one question must not close the next.
  const close = useCallback(() => setAsked((now) => (now === asked ? null : now)), [asked]);
  return { attempts, take, dialog: asked && <StepDialog {...asked} send={send} onClose={close} /> };
}
