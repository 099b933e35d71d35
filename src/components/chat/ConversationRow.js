import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import { ListRow } from '@kit/list/ListRow';
import { Row, Stack } from '@kit/Stack';
import { StarShape } from '@kit/Star';
import { Text } from '@kit/Text';
import { radius, themed } from '@kit/theme';
import { Line } from '@kit/thread/Line';
import { onOneLine } from '../../../utils/bidi.js';
import { useWords } from '../../i18n/useWords';
import { hueOf } from '../products/ProductPicture';
import { rowTime } from './days';
import { Ticks, progressOf } from './Ticks';

const useStyles = themed((colors) => ({
  count: { minWidth: 22, paddingHorizontal: 6, borderRadius: radius.round, backgroundColor: colors.primary },
}));

/** @param {{ count: number }} props */
export function UnreadCount({ count }) {
  const { t } = useWords();
  return (
    <View role="img" aria-label={t('chat.unread', { count })} style={useStyles().count}>
      <Text size="caption" strong center color="onPrimary" flex="fixed">
        {count}
      </Text>
    </View>
  );
}

/** Its hue is the customer's own, so a row is known before it is read. @param {{ customer: import('../../../utils/types.js').Customer }} props */
function Initial({ customer: { id, name } }) {
  const hue = hueOf(id);
  return (
    <StarShape size={48} color={`${hue}Ground`}>
      <Text strong center color={hue}>
        {/[\p{Letter}\d]/u.exec(name)?.[0].toUpperCase()}
      </Text>
    </StarShape>
  );
}

export const ConversationRow = memo(
  /**
   * @param {object} props
   * @param {import('../../../utils/types.js').Conversation} props.conversation
   * @param {{ text: string, progress: 'sending' | 'unsent' }} [props.outgoing] It comes after the last stored message.
   * @param {string} [props.draft]
   * @param {string} props.today
   * @param {boolean} props.current
   * @param {(customerId: string) => void} props.onOpen
   */
  function ConversationRow({ conversation, outgoing, draft, today, current, onOpen }) {
    const words = useWords();
    const { customer, lastMessage, unreadCount } = conversation;
    const unread = unreadCount > 0;
    // What the customer wrote is not hidden behind what the owner has not sent.
    const showsDraft = draft !== undefined && !outgoing && !unread && !current;
    const progress = outgoing?.progress ?? (showsDraft ? undefined : progressOf(lastMessage));
    return (
      <ListRow current={current} onPress={() => onOpen(customer.id)}>
        <Row gap="md">
          <Initial customer={customer} />
          <Stack grow>
            <Row>
              <Line size="row" strong flex="grow">
                {customer.name}
              </Line>
              <Text size="caption" strong={unread} color={unread ? 'primary' : 'muted'} flex="fixed">
                {rowTime(words, lastMessage.sentAt, today)}
              </Text>
            </Row>
            <Row gap="xs">
              {progress && <Ticks progress={progress} />}
              {showsDraft && (
                <Text size="small" strong color="primary" flex="fixed">
                  {words.t('chat.draft')}
                </Text>
              )}
              <Line size="small" flex="grow" color={unread ? 'ink' : 'muted'}>
                {onOneLine(showsDraft ? draft : (outgoing ?? lastMessage).text)}
              </Line>
              {unread && <UnreadCount count={unreadCount} />}
            </Row>
          </Stack>
        </Row>
      </ListRow>
    );
  },
  // A fetched inbox has new copies of the rows that did not change.
  isEqual,
);
