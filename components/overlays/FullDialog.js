import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../frame/Header';
import { Overlay } from './Overlay';
import { Screen } from '../frame/Screen';
import { themed } from '../theme';

const useStyles = themed((colors) => ({ frame: { flex: 1, backgroundColor: colors.header } }));

/**
 * A whole screen over a form, for choosing one of its values. It is open while it is mounted.
 * @param {Omit<Parameters<typeof Screen>[0], 'header' | 'inTabs'> & {
 *   title: string, closeLabel: string, onClose: () => void, actions?: import('react').ReactNode
 * }} props
 */
export function FullDialog({ title, closeLabel, onClose, actions, ...screen }) {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={title} onClose={onClose} style={[useStyles().frame, insets]}>
      <Screen
        header={
          <Header title={title} back={{ icon: 'x', label: closeLabel, onPress: onClose }} actions={actions} />
        }
        {...screen}
      />
    </Overlay>
  );
}
