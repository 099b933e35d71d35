import { memo } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { radius, space, themed } from '@kit/theme';
import { Passage } from '@kit/thread/Passage';
import { passagesOf } from '../../../utils/bidi.js';
import { formatTime } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { Ticks } from './Ticks';

const useStyles = themed((colors) => ({
  line: { paddingHorizontal: space.md, paddingTop: 2, alignItems: 'flex-start' },
  mine: { alignItems: 'flex-end' },
  first: { paddingTop: space.sm },
  // The time shares a short message's line, and goes under a longer one.
  bubble: {
    maxWidth: '85%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  store: { backgroundColor: colors.successGround },
  unsent: { backgroundColor: colors.errorGround },
  theirCorner: { borderTopStartRadius: 2 },
  myCorner: { borderTopEndRadius: 2 },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  time: { marginStart: 'auto' },
}));

export const Bubble = memo(
  /**
   * @param {object} props
   * @param {string} props.text
   * @param {string | number} props.at
   * @param {string} props.name The customer's.
   * @param {import('./Ticks').Progress} [props.progress] Only the store's messages have one.
   * @param {boolean} props.first Of a run from one side.
   */
  function Bubble({ text, at, name, progress, first }) {
    const { t } = useWords();
    const styles = useStyles();
    const time = formatTime(at);
    const said = progress ? [t('chat.you'), text, time, t(`chat.progress.${progress}`)] : [name, text, time];
    return (
      <View style={[styles.line, progress && styles.mine, first && styles.first]}>
        <View
          role="group"
          accessible
          aria-label={said.join(', ')}
          style={[
            styles.bubble,
            progress && styles.store,
            progress === 'unsent' && styles.unsent,
            first && (progress ? styles.myCorner : styles.theirCorner),
          ]}
        >
          <Stack style={styles.text}>
            {passagesOf(text).map((passage, index) => (
              <Passage key={index} direction={passage.direction}>
                {passage.text}
              </Passage>
            ))}
          </Stack>
          <Row gap="xs" style={styles.time}>
            <Text size="caption" color="muted" flex="fixed">
              {time}
            </Text>
            {progress && <Ticks progress={progress} />}
          </Row>
        </View>
      </View>
    );
  },
);
