import { View, useWindowDimensions } from 'react-native';
import { themed } from '../theme';

const STRIPE = 24;

const useStyles = themed((colors) => ({
  awning: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden' },
  stripe: {
    width: STRIPE,
    height: 16,
    borderBottomLeftRadius: STRIPE / 2,
    borderBottomRightRadius: STRIPE / 2,
    backgroundColor: colors.header,
  },
  pale: { backgroundColor: colors.successGround },
}));

/** The scalloped edge of a shop's awning. */
export function Awning() {
  const styles = useStyles();
  const pairs = Math.ceil(useWindowDimensions().width / STRIPE / 2);
  return (
    <View style={styles.awning} aria-hidden>
      {Array.from({ length: 2 * pairs + 1 }, (_, index) => (
        <View key={index} style={[styles.stripe, index % 2 === 0 && styles.pale]} />
      ))}
    </View>
  );
}
