import { View } from 'react-native';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { column, space, themed } from '@kit/theme';
import { useWords } from '../i18n/useWords';

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.attentionGround },
  content: { ...column, paddingHorizontal: space.lg, paddingVertical: space.xs },
}));

/** @param {{ trouble: 'offline' | 'failing', syncedAt: number | null }} props */
export function OfflineBanner({ trouble, syncedAt }) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" accessible style={styles.band}>
      <Row gap="md" style={styles.content}>
        <Icon name={trouble === 'offline' ? 'wifi-off' : 'alert-triangle'} color="attention" />
        <Stack grow>
          <Text size="small" strong color="attention">
            {t(trouble === 'offline' ? 'offline.title' : 'offline.failing')}
          </Text>
          {syncedAt !== null && (
            <Text size="small" color="attention">
              {t('offline.since', { time: format.dateTime(syncedAt) })}
            </Text>
          )}
        </Stack>
      </Row>
    </View>
  );
}
