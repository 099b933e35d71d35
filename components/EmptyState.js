import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Stack } from './Stack';
import { Star } from './Star';
import { Text } from './Text';
import { space, useColors } from './theme';

const styles = StyleSheet.create({ centered: { alignItems: 'center', padding: space.xxl } });

/**
 * @typedef {object} EmptyStateProps
 * @property {import('./Icon').IconName} icon
 * @property {string} title
 * @property {string} hint What to do next.
 * @property {import('./theme').Tone} [tone]
 * @property {import('./Button').ButtonProps} [action]
 */

/** @param {EmptyStateProps} props */
export function EmptyState({ icon, title, hint, tone = 'success', action }) {
  return (
    <Stack gap="lg" style={styles.centered}>
      <Star icon={icon} size={104} tone={tone} />
      <Stack gap="xs">
        <Text role="heading" size="title" strong center>
          {title}
        </Text>
        <Text color="muted" center>
          {hint}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

/** @param {{ label: string }} props */
export function Loading({ label }) {
  return (
    <ActivityIndicator size="large" color={useColors().primary} aria-label={label} style={styles.centered} />
  );
}
