import { Body, Screen } from '@kit/frame/Screen';
import { PastRow } from '@shop/deliveries/PastRow';
import { PagedList } from '@shop/PagedList';
import { useWords } from '../../i18n/useWords';
import { PAST } from '../../state/requests/deliveriesApi';
import { useDeliveries } from '../../state/views/round';
import { BackHeader } from '../headers';

/** @param {import('./routes').CourierProps<'PastDeliveries'>} props */
export function PastDeliveriesScreen({ navigation }) {
  const { t } = useWords();
  return (
    <Screen header={<BackHeader title={t('round.past')} />}>
      <Body>
        <PagedList
          list={useDeliveries(PAST)}
          empty={{ icon: 'archive', title: t('round.noPast'), hint: t('round.noPastHint') }}
          renderItem={({ item }) => (
            <PastRow delivery={item} onPress={() => navigation.navigate('Delivery', { id: item.id })} />
          )}
        />
      </Body>
    </Screen>
  );
}
