import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Button } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Star } from '@kit/Star';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { radius, space, themed } from '@kit/theme';
import { useWords } from '../src/i18n/useWords';
import { useAppDispatch, useAppSelector, useOnline, useProfile } from '../src/state/hooks';
import { signedOut } from '../src/state/session';
import { Shopfront } from './Shopfront';
import { UnsureNotice } from './UnsureNotice';
import { useRoleCheck } from './useRoleCheck';

const ROLES = /** @type {const} */ ([
  { role: 'owner', icon: 'home', tone: 'mint', screen: 'StoreSetup' },
  { role: 'courier', icon: 'truck', tone: 'plum', screen: 'CourierJoin' },
]);

const useStyles = themed((colors) => ({
  role: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.group },
}));

/**
 * The role may have been taken on another device, or by a write whose screen was closed. This screen lies under
 * both forms, so it looks for them too.
 */
function useRoleTakenElsewhere() {
  const leadIn = useRoleCheck();
  const online = useOnline();
  const writes = useAppSelector((state) => state.writes);
  useEffect(() => {
    const isWriting = Object.values(writes).some(
      ({ outcome }) => outcome === 'sending' || outcome === 'unsure',
    );
    if (isWriting || !online) return undefined;
    leadIn();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && leadIn());
    return () => foreground.remove();
  }, [writes, online, leadIn]);
}

/** @param {import('./EntryNavigator').EntryProps<'Role'>} props */
export function RoleScreen({ navigation }) {
  const { t } = useWords();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const email = useProfile()?.email;
  useRoleTakenElsewhere();

  return (
    <Shopfront
      title={t('role.title')}
      footer={
        <>
          <UnsureNotice />
          <Text size="caption" color="muted" center>
            {email}
          </Text>
          <Button
            kind="quiet"
            label={t('more.signOut')}
            onPress={() => dispatch(signedOut({ expired: false }))}
          />
        </>
      }
    >
      {ROLES.map(({ role, icon, tone, screen }) => (
        <Tap key={role} style={styles.role} onPress={() => navigation.navigate(screen)}>
          <Row gap="md">
            <Star icon={icon} size={64} tone={tone} />
            <Stack grow>
              <Text size="title" strong>
                {t(`role.names.${role}`)}
              </Text>
              <Text size="small" color="muted">
                {t(`role.hints.${role}`)}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="muted" />
          </Row>
        </Tap>
      ))}
      <Text size="small" color="muted">
        {t('role.lasting')}
      </Text>
    </Shopfront>
  );
}
