import { View } from 'react-native';
import { Awning } from '@kit/frame/Awning';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { Row, Stack } from '@kit/Stack';
import { Star } from '@kit/Star';
import { Text } from '@kit/Text';
import { column, space, themed } from '@kit/theme';
import { useWords } from '../src/i18n/useWords';

const useStyles = themed((colors) => ({
  sign: { backgroundColor: colors.header },
  content: { ...column, paddingHorizontal: space.lg, paddingVertical: space.xl },
}));

/**
 * The frame of the screens for getting in. Its sign scrolls away, to leave room for the keyboard.
 * @param {{ title: string, form?: import('@kit/FormState').FormState, footer: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function Shopfront({ title, form, footer, children }) {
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
    <Screen form={form} footer={footer}>
      <Page banner={banner}>
        <Text role="heading" size="title" strong>
          {title}
        </Text>
        {children}
      </Page>
    </Screen>
  );
}
