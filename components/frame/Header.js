import { View } from 'react-native';
import { IconButton } from '../Button';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { column, height, space, themed } from '../theme';

/** @import { ReactNode } from 'react' */

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.header },
  line: { ...column, minHeight: height.header, padding: space.xs, paddingEnd: space.sm },
  inset: { paddingStart: space.lg },
}));

/**
 * One line on the shop's green.
 * @param {object} props
 * @param {string} [props.title]
 * @param {{ label: string, onPress: () => void, icon?: import('../Icon').IconName }} [props.back]
 * @param {ReactNode} [props.mark] Stands before the title.
 * @param {ReactNode} [props.actions]
 * @param {ReactNode} [props.children] Takes the title's place.
 */
export function Header({ title, back, mark, actions, children }) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Row gap={back ? 'xs' : 'sm'} style={[styles.line, !back && styles.inset]}>
        {back && <IconButton icon="arrow-left" color="onHeader" {...back} />}
        {mark}
        <Stack grow>
          {children ?? (
            <Text role="heading" size="title" strong typed numberOfLines={2} color="onHeader">
              {title}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
    </View>
  );
}
