import { useState } from 'react';
import { Awning } from '@kit/frame/Awning';
import { Button } from '@kit/Button';
import { Divider } from '@kit/Card';
import { useConfirm } from '@kit/overlays/Confirm';
import { Dialog } from '@kit/overlays/Dialog';
import { Header } from '@kit/frame/Header';
import { MenuRow } from '@kit/ListRow';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { Row } from '@kit/Stack';
import { StarShape } from '@kit/Star';
import { LanguageChoice } from '@shop/LanguageChoice';
import { MenuGroup } from '@shop/more/MenuGroup';
import { areasText, runningText } from '@shop/more/menuText';
import { MenuTile } from '@shop/more/MenuTile';
import { useStandings } from '@shop/promotions/useStandings';
import { useServerClock } from '@shop/slots/useServerClock';
import { LANGUAGE_NAMES } from '../../i18n';
import { openingText } from '../../i18n/hours';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useProfile } from '../../state/hooks';
import { chooseLanguage } from '../../state/language';
import { signedOut } from '../../state/session';
import { useAreas, usePromotions, useStore } from '../../state/views';

const SIGN = (
  <StarShape size={28} color="onHeader">
    <StarShape size={16} color="header" />
  </StarShape>
);

function Language() {
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <MenuRow
        icon="globe"
        label={t('common.language')}
        value={LANGUAGE_NAMES[format.locale]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('common.language')}
          onClose={close}
          actions={<Button kind="quiet" label={t('common.close')} onPress={close} />}
        >
          <LanguageChoice
            onChoose={(locale) => {
              close();
              dispatch(chooseLanguage(locale));
            }}
          />
        </Dialog>
      )}
    </>
  );
}

function Account() {
  const { t } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const profile = useProfile();

  async function signOut() {
    const question = {
      title: t('more.signOutTitle'),
      message: t('more.signOutMessage'),
      yes: t('more.signOut'),
      no: t('common.cancel'),
      danger: true,
    };
    if (await confirm(question)) dispatch(signedOut({ expired: false }));
  }

  return (
    <MenuGroup rows title={t('more.account')}>
      {profile && <MenuRow icon="user" label={profile.displayName} value={profile.email} />}
      <Divider />
      <MenuRow danger icon="log-out" label={t('more.signOut')} onPress={signOut} />
    </MenuGroup>
  );
}

/** @param {import('../routes').TabProps} props */
export function MoreScreen({ navigation }) {
  const words = useWords();
  const { t } = words;
  const now = useServerClock();
  const { store } = useStore();
  const { areas } = useAreas();
  const standings = useStandings(usePromotions().promotions, areas);

  return (
    <Screen inTabs header={<Header mark={SIGN} title={store?.name ?? t('more.title')} />}>
      <Page banner={<Awning />}>
        <MenuGroup title={t('more.shop')}>
          <Row even wrap>
            <MenuTile
              half
              icon="home"
              tone="mint"
              label={t('more.details')}
              state={t(store?.lat === null ? 'more.noPin' : 'more.detailsHint')}
              onPress={() => navigation.navigate('StoreEdit')}
            />
            <MenuTile
              half
              icon="clock"
              tone="saffron"
              label={t('more.hours')}
              state={store && openingText(words, store, now)}
              onPress={() => navigation.navigate('Hours')}
            />
          </Row>
        </MenuGroup>
        <MenuGroup title={t('more.delivery')}>
          <MenuTile
            icon="map"
            tone="teal"
            label={t('more.areas')}
            state={areas && areasText(words, areas)}
            onPress={() => navigation.navigate('Areas')}
          />
          <MenuTile
            icon="percent"
            tone="clay"
            label={t('promotions.title')}
            state={standings && runningText(words, standings)}
            onPress={() => navigation.navigate('Promotions')}
          />
        </MenuGroup>
        <MenuGroup rows title={t('more.settings')}>
          <Language />
        </MenuGroup>
        <Account />
      </Page>
    </Screen>
  );
}
