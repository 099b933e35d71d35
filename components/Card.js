import { View } from 'react-native';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { height, radius, space, themed } from './theme';

const useStyles = themed((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, borderColor: colors.line },
  section: { padding: space.lg, gap: space.md },
  row: {
    minHeight: height.row,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    justifyContent: 'center',
  },
  marked: { borderColor: colors.primary },
  divider: { height: 1, backgroundColor: colors.line },
}));

/**
 * @param {{ title?: string, aside?: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function Card({ title, aside, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.section]}>
      {title !== undefined && (
        <Row spread wrap>
          <Text role="heading" strong size="title">
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

/**
 * One row of a list. Without `onPress` it may hold controls of its own.
 * @param {{ onPress?: () => void, marked?: boolean, children: import('react').ReactNode }} props
 */
export function RowCard({ onPress, marked, children }) {
  const styles = useStyles();
  const style = [styles.card, styles.row, marked && styles.marked];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Tap onPress={onPress} style={style}>
      {children}
    </Tap>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}
