import { useConfirm } from '@kit/overlays/Confirm';
import { Body, Screen } from '@kit/frame/Screen';
import { PagedList, unpaged } from '@shop/PagedList';
import { PromotionRow } from '@shop/promotions/PromotionRow';
import { useStandings } from '@shop/promotions/useStandings';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useTerms } from '../../state/views/store';
import { AddButton, BackHeader } from '../headers';
import { Waiting } from '../Waiting';

/** @param {import('../routes').ScreenProps<'Promotions'>} props */
export function PromotionsScreen({ navigation }) {
  const { t, format } = useWords();
  const confirm = useConfirm();
  const online = useOnline();
  const { terms, failure, refetch } = useTerms();
  const { areas, promotions } = terms ?? {};
  const rows = useStandings(promotions, areas);

  if (!rows || !areas) return <Waiting title={t('promotions.title')} failure={failure} onRetry={refetch} />;

  const add = () =>
    rows.length < LIMITS.promotions
      ? navigation.navigate('PromotionEdit')
      : confirm({
          title: t('promotions.add'),
          message: t('promotions.full', { limit: format.whole(LIMITS.promotions) }),
          yes: t('common.done'),
        });

  /** @type {Pick<import('@kit/EmptyState').EmptyStateProps, 'hint' | 'action'>} */
  const firstStep =
    areas.length === 0
      ? {
          hint: t('promotions.areaFirst'),
          action: {
            label: t('promotions.toAreas'),
            icon: 'map',
            onPress: () => navigation.navigate('Areas'),
          },
        }
      : {
          hint: t('promotions.emptyHint'),
          action: { label: t('promotions.add'), icon: 'plus', disabled: !online, onPress: add },
        };

  return (
    <Screen
      header={
        <BackHeader
          title={t('promotions.title')}
          actions={rows.length > 0 && <AddButton label={t('promotions.addShort')} onPress={add} />}
        />
      }
    >
      <Body>
        <PagedList
          list={unpaged({ items: rows, complete: true, failure, refetch })}
          renderItem={({ item }) => (
            <PromotionRow standing={item} onOpen={(id) => navigation.navigate('PromotionEdit', { id })} />
          )}
          empty={{ icon: 'percent', title: t('promotions.empty'), ...firstStep }}
        />
      </Body>
    </Screen>
  );
}
