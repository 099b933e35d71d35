import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.control } });

/**
 * A message that screen readers announce as it appears.
 * @param {{ text: string, tone?: import('./theme').Tone, children?: import('react').ReactNode }} props
 */
export function Notice({ text, tone = 'error', children }) {
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: useColors()[`${tone}Ground`] }]}>
      <Row role="alert" aria-live="polite" accessible>
        <Icon name={tone === 'error' ? 'alert-circle' : 'info'} color={tone} />
        <Text size="small" strong color={tone} flex="grow">
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}
