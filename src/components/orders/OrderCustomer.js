import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@kit/Button';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { call, openWhatsApp } from '../../platform/dial';

// A long name sends the buttons to the next line.
const styles = StyleSheet.create({ who: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' } });

/** @param {{ customer: import('../../../utils/types.js').Delivery['customer'] }} props */
export function OrderCustomer({ customer }) {
  const { t, format } = useWords();
  return (
    <Row wrap>
      <Stack style={styles.who}>
        <Text role="heading" size="title" strong typed>
          {customer?.name ?? t('order.walkIn')}
        </Text>
        {customer && (
          <Text size="small" color="muted" selectable>
            {format.phone(customer.phone)}
          </Text>
        )}
      </Stack>
      {customer && (
        <Row>
          <IconButton
            filled
            icon="phone"
            label={t('order.call', { phone: format.phone(customer.phone) })}
            onPress={() => call(customer.phone)}
          />
          <Button kind="secondary" small label={t('order.whatsApp')} onPress={() => openWhatsApp(customer)} />
        </Row>
      )}
    </Row>
  );
}
