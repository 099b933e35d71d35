import { View } from 'react-native';
import { IconButton } from '@kit/Button';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, radius, space, themed } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const useStyles = themed((colors) => ({
  // It lies on the header's title, so that nothing moves, and Back, the menu and the cards stay in view.
  layer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  margin: { ...column, padding: space.xs, pointerEvents: 'box-none' },
  besideBack: { paddingStart: height.touch + space.sm },
  besideMenu: { paddingEnd: height.touch + space.md },
  banner: {
    backgroundColor: colors.waitingGround,
    borderRadius: radius.card,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  open: { flex: 1, paddingStart: space.md },
}));

/**
 * @param {{ title: string, detail: string, besideBack: boolean, onOpen: () => void, onDismiss: () => void }} props
 */
export function NewsBanner({ title, detail, besideBack, onOpen, onDismiss }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <View style={[styles.margin, besideBack ? styles.besideBack : styles.besideMenu]}>
        <Row gap="xs" role="alert" aria-live="assertive" style={styles.banner}>
          <Tap onPress={onOpen} style={styles.open}>
            <Stack>
              <Text size="small" strong color="waiting" numberOfLines={1}>
                {title}
              </Text>
              <Text size="caption" color="waiting" numberOfLines={1}>
                {detail}
              </Text>
            </Stack>
          </Tap>
          <IconButton icon="x" color="waiting" label={t('common.dismiss')} onPress={onDismiss} />
        </Row>
      </View>
    </View>
  );
}
