import { Navigation } from '@kit/frame/Navigation';
import { Stack } from '@kit/Stack';
import { useWords } from '../i18n/useWords';
import { LinkNotice, OutcomeNotices } from './Announcements';
import { Preloader } from './screenComponents';
import { useHistory } from './useHistory';

/** @import { ReactNode } from 'react' */

/**
 * What surrounds the navigator of someone who is signed in, whatever their role.
 * @template {object} Routes
 * @param {object} props
 * @param {import('@react-navigation/native').NavigationContainerRefWithCurrent<Routes>} props.navigation
 * @param {import('@react-navigation/native').LinkingOptions<Routes>} props.linking
 * @param {import('./screenComponents').Prepared[]} props.screens
 * @param {string} [props.title] The browser tab's, in place of the app's name.
 * @param {ReactNode} [props.banner] Lies over the screens.
 * @param {ReactNode} props.children
 */
export function SessionFrame({ navigation, linking, screens, title, banner, children }) {
  const { t } = useWords();
  const links = useHistory(navigation, linking);
  return (
    <Stack grow>
      <LinkNotice />
      <OutcomeNotices />
      <Stack grow>
        <Navigation ref={navigation} {...links} title={title ?? t('app.name')}>
          {children}
        </Navigation>
        {banner}
      </Stack>
      <Preloader screens={screens} />
    </Stack>
  );
}
