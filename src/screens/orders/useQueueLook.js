import { useEffect, useEffectEvent, useMemo } from 'react';
import { Platform } from 'react-native';
import { lookAtQueue, queueSummoned } from '../../state/arrivals';
import { useAppDispatch } from '../../state/hooks';
import { listen } from '../../state/listen';

/**
 * Gives the props of the view around the queue, by which a touch ends the repeating chime. Being on screen is not
 * enough: a counter PC shows the queue to an empty shop too.
 * @param {() => void} onSummoned The pill was tapped, and the waiting orders should come into view.
 * @returns {import('react-native').ViewProps}
 */
export function useQueueLook(onSummoned) {
  const dispatch = useAppDispatch();
  const summon = useEffectEvent(onSummoned);
  useEffect(() => dispatch(listen({ actionCreator: queueSummoned, effect: () => summon() })), [dispatch]);

  return useMemo(() => {
    /** The touch goes on to whatever was touched. */
    function look() {
      dispatch(lookAtQueue());
      return false;
    }
    return {
      onStartShouldSetResponderCapture: look,
      ...(Platform.OS === 'web' && { onKeyDownCapture: look, onWheel: look }),
    };
  }, [dispatch]);
}
