import { View, useWindowDimensions } from 'react-native';
import { useDirection } from '@kit/Direction';
import { Box } from '@kit/fields/Box';
import { Input } from '@kit/fields/Input';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, radius, space, themed } from '@kit/theme';
import { useGrowingInput } from '@kit/thread/useGrowingInput';
import { directionOfText } from '../../../utils/bidi.js';
import { LIMITS } from '../../../utils/limits.js';
import { characterCount, isBlank, isStorable } from '../../../utils/text.js';
import { useWords } from '../../i18n/useWords';

const COUNT_FROM = 100;
/** Of the window, so that some of the thread shows over a keyboard. */
const MOST_HEIGHT = 0.22;

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  content: { ...column, padding: space.sm },
  line: { alignItems: 'flex-end' },
  box: { flex: 1 },
  input: { minHeight: height.field - 2, paddingVertical: 11 },
  count: { paddingHorizontal: space.xs },
  send: {
    width: height.field,
    height: height.field,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  off: { backgroundColor: colors.neutralGround },
  mirrored: { transform: [{ scaleX: -1 }] },
}));

/**
 * Text beyond the limit stays in the field, which says how much must go.
 * @param {object} props
 * @param {string} props.draft
 * @param {boolean} props.online
 * @param {(draft: string) => void} props.onChange
 * @param {(text: string) => void} props.onSend
 */
export function Composer({ draft, online, onChange, onSend }) {
  const { t } = useWords();
  const styles = useStyles();
  const layout = useDirection();
  const maxHeight = Math.max(height.row, useWindowDimensions().height * MOST_HEIGHT);
  const text = draft.trim();
  const left = LIMITS.message - characterCount(text);
  const error =
    (left < 0 && t('chat.tooLong', { count: -left })) || (!isStorable(text) && t('field.bad_character'));
  const ready = online && !error && !isBlank(text);
  const send = () => void (ready && onSend(text));
  const growing = useGrowingInput(draft, send);
  const direction = directionOfText(draft) ?? layout;

  return (
    <View style={styles.bar}>
      <Stack gap="xs" style={styles.content}>
        {(error || left <= COUNT_FROM) && (
          <Text
            role={error ? 'alert' : undefined}
            size="caption"
            strong={Boolean(error)}
            color={error ? 'error' : 'muted'}
            style={styles.count}
          >
            {error || t('chat.left', { count: left })}
          </Text>
        )}
        <Row style={styles.line}>
          <Box invalid={Boolean(error)} style={styles.box}>
            <Input
              multiline
              aria-label={t('chat.field')}
              placeholder={t('chat.field')}
              value={draft}
              onChangeText={onChange}
              style={[
                styles.input,
                { maxHeight, writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
              ]}
              {...growing.props}
            />
          </Box>
          {/* Sending empties the field, so a second tap has nothing to send. */}
          <Tap
            counts
            aria-label={t('chat.send')}
            disabled={!ready}
            onPress={() => {
              send();
              growing.keepFocus();
            }}
            style={styles.send}
            disabledStyle={styles.off}
          >
            <View style={layout === 'rtl' && styles.mirrored}>
              <Icon name="send" color={ready ? 'onPrimary' : 'muted'} />
            </View>
          </Tap>
        </Row>
      </Stack>
    </View>
  );
}
