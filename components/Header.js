import { View } from 'react-native';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { column, height, space, themed } from './theme';

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.header },
  root: { ...column, minHeight: height.row, paddingHorizontal: space.lg, paddingVertical: space.sm },
  nested: { ...column, minHeight: height.field, paddingStart: space.xs, paddingEnd: space.lg },
}));

/**
 * A tab's header has a large title under a caption; a screen over the tabs has a way back.
 * @param {{ title: string, caption?: string, back?: { label: string, onPress: () => void } }} props
 */
export function Header({ title, caption, back }) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Row gap="xs" style={back ? styles.nested : styles.root}>
        {back && <IconButton icon="arrow-left" color="onHeader" {...back} />}
        <Stack grow>
          {caption !== undefined && (
            <Text size="small" color="onHeader" typed numberOfLines={1}>
              {caption}
            </Text>
          )}
          <Text role="heading" size={back ? 'title' : 'display'} strong color="onHeader">
            {title}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}
