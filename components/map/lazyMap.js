// The only part of the map that is in the first load.
import { Suspense, lazy, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';

const useStyles = themed((colors) => ({
  box: { overflow: 'hidden', backgroundColor: colors.land },
  alone: { margin: 'auto' },
  chip: {
    padding: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));

/** @param {{ text: string, alone?: boolean }} props */
export function Unavailable({ text, alone }) {
  const styles = useStyles();
  return (
    <Row gap="xs" role="status" aria-live="polite" accessible style={[styles.chip, alone && styles.alone]}>
      <Icon name="cloud-off" size={16} color="neutral" />
      <Text size="caption" strong color="neutral">
        {text}
      </Text>
    </Row>
  );
}

/**
 * A box whose map is downloaded when it is first shown. If that fails the box says so, and the next one tries again.
 * @template {object} Props
 * @param {() => Promise<{ default: import('react').ComponentType<Props> }>} load
 */
export function lazyMap(load) {
  /** @typedef {Props & { unavailable: string }} Given */
  const Missing = (/** @type {Given} */ { unavailable }) => <Unavailable text={unavailable} alone />;

  /** @returns {import('react').ComponentType<any>} */
  const attempt = () =>
    lazy(() =>
      /** @type {Promise<{ default: import('react').ComponentType<any> }>} */ (load()).catch(() => {
        latest = attempt();
        return { default: Missing };
      }),
    );
  let latest = attempt();

  return function LazyMap(
    /** @type {Given & { style?: import('react-native').ViewProps['style'] }} */ { style, ...props },
  ) {
    const [Loaded] = useState(() => latest);
    // The screen around it is drawn first.
    const due = useDeferredValue(true, false);
    return (
      <View style={[useStyles().box, style]}>
        <Suspense>{due && <Loaded {...props} />}</Suspense>
      </View>
    );
  };
}
