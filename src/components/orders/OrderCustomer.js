import { StyleSheet } from 'react-native';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { ContactButtons } from '../customers/ContactButtons';
import { PhoneText } from '../customers/PhoneText';

/** A longer name sends the buttons to the next line. */
const NAME_BESIDE_BUTTONS = 24;

const styles = StyleSheet.create({
  who: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  wide: { flexBasis: '100%' },
});

/**
 * @param {object} props
 * @param {import('../../../utils/types.js').Delivery['customer']} props.customer
 * @param {() => void} [props.onOpen] The owner's, like `onMessage`.
 * @param {() => void} [props.onMessage]
 */
export function OrderCustomer({ customer, onOpen, onMessage }) {
  const { t } = useWords();
  const name = customer?.name ?? t('order.walkIn');
  const style = [styles.who, name.length > NAME_BESIDE_BUTTONS && styles.wide];
  const who = (
    <>
      <Row gap="xs">
        <Text role="heading" size="title" strong typed>
          {name}
        </Text>
        {onOpen && <Icon name="chevron-right" size={16} color="muted" />}
      </Row>
      {customer && <PhoneText phone={customer.phone} selectable={!onOpen} />}
    </>
  );
  return (
    <Row wrap>
      {onOpen ? (
        <Tap onPress={onOpen} style={style}>
          {who}
        </Tap>
      ) : (
        <Stack style={style}>{who}</Stack>
      )}
      {customer && <ContactButtons phone={customer.phone} onMessage={onMessage} />}
    </Row>
  );
}
