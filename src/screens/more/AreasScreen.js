import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@kit/EmptyState';
import { Scroll } from '@kit/frame/keyboard';
import { Notice } from '@kit/Notice';
import { Body, Screen } from '@kit/frame/Screen';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';
import { useToast } from '@kit/overlays/Toast';
import { AreaRow } from '@shop/areas/AreaRow';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { ShopMap } from '@shop/places/ShopMap';
import { LIMITS } from '../../../utils/limits.js';
import { hiddenBy } from '../../../utils/places/overlaps.js';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useOrderAreasMutation } from '../../state/requests/termsApi';
import { useMapSetting } from '../../state/views/useMapSetting';
import { useWrite } from '../../state/useWrite';
import { useAreas } from '../../state/views/store';
import { AddButton, BackHeader } from '../headers';
import { useAttempt } from '../useAttempt';
import { Waiting } from '../Waiting';

/** @import { Area } from '../../../utils/types.js' */
/** @typedef {import('../routes').ScreenProps<'Areas'>} Props */

const styles = StyleSheet.create({ map: { height: 300 }, note: { padding: space.md } });

/** @param {Props & { areas: Area[] }} props */
function AreaList({ navigation, areas }) {
  const { t } = useWords();
  const toast = useToast();
  const online = useOnline();
  const setting = useMapSetting();
  const write = useWrite();
  const [orderAreas] = useOrderAreasMutation();
  const ordering = useAttempt();
  const isFull = areas.length >= LIMITS.areas;
  const add = () => navigation.navigate('AreaEdit');

  const hidden = useMemo(
    () => areas.map((area, index) => (area.active ? hiddenBy(area, areas.slice(0, index)) : undefined)),
    [areas],
  );

  /** @param {number} from @param {number} to */
  function move(from, to) {
    const ids = areas.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    ordering.run('move', () =>
      write({
        about: t('areas.aboutOrder'),
        request: (idempotencyKey) => orderAreas({ data: { ids }, idempotencyKey }),
        onSaved: () => toast(t('areas.orderSaved')),
      }),
    );
  }

  // The server refuses a list that is no longer all of the areas.
  const refusal =
    ordering.failure?.code === 'invalid' ? (
      <Notice text={t('areas.listChanged')} />
    ) : (
      <FailureNotice failure={ordering.failure} />
    );

  return (
    <Screen
      header={
        <BackHeader
          title={t('areas.title')}
          actions={areas.length > 0 && !isFull && <AddButton label={t('areas.add')} onPress={add} />}
        />
      }
      footer={ordering.failure && refusal}
    >
      <Body>
        <Scroll tabIndex={0}>
          {areas.length === 0 ? (
            <EmptyState
              icon="map"
              title={t('areas.empty')}
              hint={t('areas.emptyHint')}
              action={{ label: t('areas.drawFirst'), icon: 'plus', disabled: !online, onPress: add }}
            />
          ) : (
            <ShopMap setting={setting} label={t('map.label')} areas={areas} show={areas} style={styles.map} />
          )}
          {areas.map((area, index) => (
            <AreaRow
              key={area.id}
              area={area}
              hidden={hidden[index]}
              place={{ first: index === 0, last: index === areas.length - 1 }}
              fixed={!online || ordering.running === true}
              onOpen={() => navigation.navigate('AreaEdit', { id: area.id })}
              onMove={(steps) => move(index, index + steps)}
              onPutBefore={(other) => move(index, areas.indexOf(other))}
            />
          ))}
          {areas.length > 1 && (
            <Text size="small" color="muted" style={styles.note}>
              {t('areas.orderHint')} {isFull && t('areas.most', { limit: LIMITS.areas })}
            </Text>
          )}
        </Scroll>
      </Body>
    </Screen>
  );
}

/** @param {Props} props */
export function AreasScreen(props) {
  const { t } = useWords();
  const { areas, failure, refetch } = useAreas();
  if (areas) return <AreaList {...props} areas={areas} />;
  return <Waiting title={t('areas.title')} failure={failure} onRetry={refetch} />;
}
