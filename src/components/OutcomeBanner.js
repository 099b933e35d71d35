import { View } from 'react-native';
import { IconButton } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { column, space, useColors } from '@kit/theme';
import { failureText } from '../i18n/failures';
import { useWords } from '../i18n/useWords';

const LOOKS = /** @type {const} */ ({
  unsure: { tone: 'progress', icon: 'clock' },
  saved: { tone: 'success', icon: 'check-circle' },
  unsaved: { tone: 'error', icon: 'alert-circle' },
  late: { tone: 'progress', icon: 'info' },
});

const CONTENT = { ...column, paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.xs };

/**
 * What became of a change, over whichever screen is open.
 * @param {object} props
 * @param {keyof typeof LOOKS} props.outcome
 * @param {string} props.about
 * @param {import('../../utils/failure.js').Failure} [props.refusal]
 * @param {() => void} props.onDismiss
 */
export function OutcomeBanner({ outcome, about, refusal, onDismiss }) {
  const words = useWords();
  const { t } = words;
  const { tone, icon } = LOOKS[outcome];
  return (
    <View style={{ backgroundColor: useColors()[`${tone}Ground`] }}>
      <Row gap="md" style={CONTENT}>
        <Icon name={icon} color={tone} />
        <Stack grow role="alert" aria-live="polite" accessible>
          <Text size="small" strong color={tone}>
            {t(`outcome.${outcome}`)}
          </Text>
          <Text size="small" color={tone} numberOfLines={2}>
            {about}
          </Text>
          {refusal && (
            <Text size="small" color={tone}>
              {failureText(words, refusal)}
            </Text>
          )}
        </Stack>
        {outcome !== 'unsure' && (
          <IconButton icon="x" color={tone} label={t('common.dismiss')} onPress={onDismiss} />
        )}
      </Row>
    </View>
  );
}
