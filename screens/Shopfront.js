import { View } from 'react-native';
import { Awning } from '../components/Awning';
import { Page, Screen } from '../components/Screen';
import { Row, Stack } from '../components/Stack';
import { Star } from '../components/Star';
import { Text } from '../components/Text';
import { column, space, themed } from '../components/theme';
import { useWords } from '../src/i18n/useWords';

const useStyles = themed((colors) => ({
  sign: { backgroundColor: colors.header },
  content: { ...column, paddingHorizontal: space.lg, paddingVertical: space.xl },
}));

/**
 * The frame of the screens for getting in. Its sign scrolls away, to leave room for the keyboard.
 * @param {{ title: string, footer: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function Shopfront({ title, footer, children }) {
  const { t } = useWords();
  const styles = useStyles();
  const banner = (
    <>
      <View style={styles.sign}>
        <Row gap="lg" style={styles.content}>
          <Star icon="shopping-bag" size={72} tone="attention" />
          <Stack grow>
            <Text size="display" strong color="onHeader">
              {t('app.name')}
            </Text>
            <Text size="small" color="onHeader">
              {t('app.tagline')}
            </Text>
          </Stack>
        </Row>
      </View>
      <Awning />
    </>
  );
  return (
    <Screen footer={footer}>
      <Page banner={banner}>
        <Text role="heading" size="title" strong>
          {title}
        </Text>
        {children}
      </Page>
    </Screen>
  );
}
