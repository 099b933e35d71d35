import { Row, Stack } from '../Stack';
import { Icon } from '../Icon';
import { useErrorRef } from '../frame/Page';
import { Text } from '../Text';

/** @typedef {{ label: string, hint?: string, error?: string }} FieldProps */

/**
 * A label above an input, and its error or hint below.
 * @param {FieldProps & { children: import('react').ReactNode }} props
 */
export function Field({ label, hint, error, children }) {
  return (
    <Stack gap="xs">
      <Text size="small" color="muted">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && hint !== undefined && (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** @param {{ error?: string }} props */
export function FieldError({ error }) {
  const ref = useErrorRef();
  if (!error) return null;
  return (
    <Row ref={ref} gap="xs" role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle" size={16} color="error" />
      <Text size="small" color="error" flex="grow">
        {error}
      </Text>
    </Row>
  );
}
