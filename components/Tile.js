import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, themed } from './theme';

/** @import { ReactNode } from 'react' */

/** Half the gap between two tiles. */
export const TILE_MARGIN = 3;

const useStyles = themed((colors) => ({
  tile: {
    flex: 1,
    minHeight: 106,
    margin: TILE_MARGIN,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  picture: { flexGrow: 1, minHeight: 44 },
  caption: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  // Drawn over the tile, so that nothing moves when it appears.
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.control,
  },
  count: {
    minWidth: 28,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderBottomStartRadius: radius.control,
    backgroundColor: colors.primary,
  },
}));

/**
 * A picture over a caption, in a grid. Every tap counts, and the count shows in its corner.
 * @param {{ picture: ReactNode, count?: string, onPress: () => void, children: ReactNode }} props
 */
export function Tile({ picture, count, onPress, children }) {
  const styles = useStyles();
  return (
    <Tap counts onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.caption}>{children}</View>
      {count !== undefined && (
        <View style={styles.ring}>
          <View style={styles.count}>
            <Text strong center color="onPrimary">
              {count}
            </Text>
          </View>
        </View>
      )}
    </Tap>
  );
}
