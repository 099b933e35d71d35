import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.small, maxWidth: '100%' },
});

/** @param {{ label: string, tone: import('./theme').Tone }} props */
export function Badge({ label, tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Ground`] }]}>
      <Text size="caption" strong color={tone}>
        {label}
      </Text>
    </View>
  );
}
