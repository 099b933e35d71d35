import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWide } from '@kit/frame/wide';
import { SetupSteps } from '@shop/more/SetupSteps';
import { useChecklist } from '../../state/views/useChecklist';

/** Nobody has aimed at a row this soon after it was drawn. */
const UNAIMED_MS = 300;

const SCREEN_OF = /** @type {const} */ ({
  products: 'ProductEdit',
  pin: 'StoreEdit',
  hours: 'Hours',
  area: 'AreaEdit',
  courier: 'Couriers',
});

/** True from when orders have been in view for a moment, until the queue is left. @param {boolean} hasOrders */
function useRowsInUse(hasOrders) {
  const isTheTab = useNavigationState(({ routes, index }) => routes[index].name === 'Orders');
  const [focused, wide] = [useIsFocused(), useWide()];
  const inView = isTheTab && (focused || wide);
  const [inUse, setInUse] = useState(false);
  if (inUse && !inView) setInUse(false);
  useEffect(() => {
    if (!inView || !hasOrders) return undefined;
    const timer = setTimeout(() => setInUse(true), UNAIMED_MS);
    return () => clearTimeout(timer);
  }, [inView, hasOrders]);
  return inUse;
}

/** What a store has yet to set up. Above orders it is one line, and does not come, go or grow by itself. */
export function Checklist() {
  const navigation = /** @type {import('../routes').TabProps['navigation']} */ (useNavigation());
  const { done, hasOrders, hidden, hide } = useChecklist();
  const inUse = useRowsInUse(hasOrders === true);
  const [opened, setOpened] = useState(/** @type {boolean | undefined} */ (undefined));

  const steps = Object.values(done);
  const allKnown = !steps.includes(undefined);
  // One undone step is enough for the line, so that it seldom waits for the slowest reply.
  const wanted =
    hidden === false && hasOrders !== undefined && steps.includes(false) && (hasOrders || allKnown);
  const [shown, setShown] = useState(wanted);
  if (shown !== wanted && !inUse) setShown(wanted);

  if (!shown || hidden) return null;
  const open = opened ?? !(hasOrders || inUse);
  return (
    <SetupSteps
      done={done}
      open={open}
      onToggle={() => setOpened(!open)}
      onStep={(step) => navigation.navigate(SCREEN_OF[step])}
      onHide={hide}
    />
  );
}
