// What stands between a thread's bubbles.
import { View } from 'react-native';
import { Button } from '@kit/Button';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { radius, space, themed } from '@kit/theme';
import { failureText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';

const useStyles = themed((colors) => ({
  mark: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  unread: { backgroundColor: colors.chosen },
  unsent: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingVertical: space.xs },
  choices: { justifyContent: 'flex-end' },
}));

/** A day, or a word on what lies above. @param {{ label: string, unread?: boolean }} props */
export function Mark({ label, unread }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, unread && styles.unread]}>
      <Text size="caption" strong center color={unread ? 'onChosen' : 'muted'}>
        {label}
      </Text>
    </View>
  );
}

/**
 * Under a message that the server does not have.
 * @param {object} props
 * @param {import('../../../utils/failure.js').Failure} [props.failure]
 * @param {boolean} props.online
 * @param {() => void} props.onRetry
 * @param {() => void} props.onDiscard
 */
export function UnsentChoices({ failure, online, onRetry, onDiscard }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  // A link that failed once may be back, and the band above the header says when it is not.
  const cause = failure && failure.code !== 'offline' ? ` ${failureText(words, failure)}` : '';
  return (
    <Stack gap="xs" style={styles.unsent}>
      <Text role="alert" aria-live="polite" size="caption" strong color="error">
        {t('chat.notSent') + cause}
      </Text>
      <Row wrap style={styles.choices}>
        <Button kind="quiet" small label={t('chat.discard')} onPress={onDiscard} />
        <Button
          kind="plain"
          small
          icon="rotate-cw"
          label={t('chat.retry')}
          disabled={!online}
          onPress={onRetry}
        />
      </Row>
    </Stack>
  );
}
