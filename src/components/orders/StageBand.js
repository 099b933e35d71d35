import { StyleSheet } from 'react-native';
import { Row } from '@kit/Stack';
import { StarShape } from '@kit/Star';
import { space, useColors } from '@kit/theme';

const styles = StyleSheet.create({
  band: { minHeight: 24, paddingHorizontal: space.md, paddingVertical: 2 },
});

/**
 * A strip in a stage's colour, behind its star.
 * @param {{ tone: import('@kit/theme').Tone } & import('react-native').ViewProps} props
 */
export function StageBand({ tone, style, children, ...props }) {
  return (
    <Row {...props} style={[styles.band, { backgroundColor: useColors()[`${tone}Ground`] }, style]}>
      <StarShape size={14} color={tone} />
      {children}
    </Row>
  );
}
