import { StyleSheet } from 'react-native';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { height, space } from '@kit/theme';

/** @import { ReactNode } from 'react' */

const styles = StyleSheet.create({
  summary: { minHeight: height.field, paddingHorizontal: space.md, paddingVertical: space.xs },
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
});

/**
 * A row that unfolds to be edited.
 * @param {{ summary: ReactNode, unfolded: boolean, onToggle: () => void, children: ReactNode }} props
 */
export function Fold({ summary, unfolded, onToggle, children }) {
  return (
    <>
      <Tap aria-expanded={unfolded} onPress={onToggle} style={styles.summary}>
        <Row>
          <Stack grow>{summary}</Stack>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Tap>
      {unfolded && (
        <Stack gap="md" style={styles.body}>
          {children}
        </Stack>
      )}
    </>
  );
}
