import { StyleSheet } from 'react-native';
import { Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs },
  // Rows bring their own gutter, and run to the edge of the page.
  rows: { marginHorizontal: -space.md },
});

/** @param {{ title: string, rows?: boolean, children: import('react').ReactNode }} props */
export function MenuGroup({ title, rows, children }) {
  return (
    <Stack gap="xs">
      <Text role="heading" size="caption" strong color="muted" style={styles.title}>
        {title}
      </Text>
      <Stack gap={rows ? undefined : 'sm'} style={rows && styles.rows}>
        {children}
      </Stack>
    </Stack>
  );
}
