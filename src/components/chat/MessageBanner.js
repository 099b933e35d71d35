import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { height, radius, space, useColors, useDark } from '@kit/theme';
import { Line } from '@kit/thread/Line';
import { onOneLine } from '../../../utils/bidi.js';
import { useWords } from '../../i18n/useWords';

const IN_LIGHT = /** @type {const} */ (['success', 'successGround']);
const IN_DARK = /** @type {const} */ (['onChosen', 'chosen']);

const styles = StyleSheet.create({
  banner: { gap: 0, borderRadius: radius.card, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
  open: { flex: 1, paddingStart: 10 },
  opaque: { opacity: 1 },
});

/**
 * A message that has arrived.
 * @param {object} props
 * @param {import('../../../utils/types.js').Message} props.message
 * @param {import('../../../utils/types.js').Customer} props.customer
 * @param {boolean} props.disabled
 * @param {() => void} props.onOpen
 * @param {() => void} props.onDismiss
 */
export function MessageBanner({ message, customer: { name }, disabled, onOpen, onDismiss }) {
  const { t } = useWords();
  // It is pale in the dark too, or it would melt into the header.
  const [ink, ground] = useDark() ? IN_DARK : IN_LIGHT;
  // Large text leaves out the second line: a higher banner would reach what it must not cover.
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <Row
      role="alert"
      aria-live="polite"
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > height.touch + space.xs && setHasRoom(false)}
      style={[styles.banner, { backgroundColor: useColors()[ground] }]}
    >
      <Tap onPress={onOpen} disabled={disabled} disabledStyle={styles.opaque} style={styles.open}>
        {/* In a browser, what a disabled control holds would still catch a tap. */}
        <Row pointerEvents="none">
          <Stack role="img" aria-label={t('chat.from')}>
            <Icon name="message-square" size={20} color={ink} />
          </Stack>
          <Stack grow>
            <Line size="small" strong color={ink}>
              {name}
            </Line>
            {hasRoom && (
              <Line size="caption" color={ink}>
                {onOneLine(message.text)}
              </Line>
            )}
          </Stack>
        </Row>
      </Tap>
      <IconButton icon="x" color={ink} label={t('common.dismiss')} onPress={onDismiss} />
    </Row>
  );
}
