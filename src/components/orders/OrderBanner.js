import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { height, radius, space, useColors } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const styles = StyleSheet.create({
  banner: { gap: 0, borderRadius: radius.card, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
  open: { flex: 1, paddingStart: 10 },
  opaque: { opacity: 1 },
});

/**
 * An order that has arrived, or that its courier could not deliver.
 * @param {object} props
 * @param {import('../../../utils/types.js').Order} props.order
 * @param {boolean} props.narrow It shares its line, and has no room for an icon.
 * @param {boolean} props.disabled
 * @param {() => void} props.onOpen
 * @param {() => void} props.onDismiss
 */
export function OrderBanner({
  order: { number, total, customer, failureReason },
  narrow,
  disabled,
  onOpen,
  onDismiss,
}) {
  const { t, format } = useWords();
  const tone = failureReason ? 'error' : 'waiting';
  // Large text leaves out the second line: a higher banner would reach what it must not cover.
  const [hasRoom, setHasRoom] = useState(true);

  return (
    <Row
      role="alert"
      aria-live="assertive"
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > height.touch + space.xs && setHasRoom(false)}
      style={[styles.banner, { backgroundColor: useColors()[`${tone}Ground`] }]}
    >
      <Tap onPress={onOpen} disabled={disabled} disabledStyle={styles.opaque} style={styles.open}>
        {/* In a browser, what a disabled control holds would still catch a tap. */}
        <Row pointerEvents={disabled ? 'none' : 'auto'}>
          {!narrow && <Icon name={failureReason ? 'alert-triangle' : 'bell'} size={20} color={tone} />}
          <Stack grow>
            <Text size="small" strong color={tone} numberOfLines={narrow ? 2 : 1}>
              {t(failureReason ? 'waiting.undelivered' : 'orders.arrived', { number })}
            </Text>
            {hasRoom && (
              <Row>
                {!failureReason && (
                  <Text size="caption" strong color={tone} flex="fixed">
                    {format.money(total)}
                  </Text>
                )}
                <Text size="caption" color={tone} typed numberOfLines={1}>
                  {failureReason ?? customer?.name}
                </Text>
              </Row>
            )}
          </Stack>
        </Row>
      </Tap>
      <IconButton icon="x" color={tone} label={t('common.dismiss')} onPress={onDismiss} />
    </Row>
  );
}
