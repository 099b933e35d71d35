import { useState } from 'react';
import { Button, IconButton } from '@kit/Button';
import { Dialog } from '@kit/overlays/Dialog';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { formatPin } from '../../../utils/places/typedPlace.js';
import { isolate } from '../../i18n';
import { useWords } from '../../i18n/useWords';
import { PlaceSearch, usePlaceSearch } from './PlaceSearch';

/** @import { Pin } from '../../../utils/types.js' */

/**
 * @typedef {object} PointRowProps
 * @property {import('../../state/views/useMapSetting').MapSetting} setting
 * @property {string} name
 * @property {Pin | null} point
 * @property {string} hint What to do while there is no point.
 * @property {{ label: string, onPlace: (point: Pin) => void }[]} uses What a typed position can do, the usual one first.
 * @property {(town: Pin) => void} onTown
 * @property {{ label: string, onPress: () => void }} [removal]
 */

/** @param {PointRowProps & { onClose: () => void }} props */
function TypingDialog({ setting, name, point, uses, onTown, onClose }) {
  const { t } = useWords();
  const search = usePlaceSearch(setting, point ? formatPin(point) : '');

  /** @param {PointRowProps['uses'][number]} use */
  function apply({ onPlace }) {
    if (!search.reading.value) return search.check();
    onClose();
    onPlace(search.reading.value);
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      actions={
        <>
          {uses.map((use, index) => (
            <Button
              key={use.label}
              kind={index === 0 ? 'primary' : 'secondary'}
              label={use.label}
              onPress={() => apply(use)}
            />
          ))}
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <PlaceSearch
        autoFocus
        search={search}
        onSubmit={() => apply(uses[0])}
        onTown={(town) => {
          onClose();
          onTown(town);
        }}
      />
    </Dialog>
  );
}

/**
 * The line under a map: a point's coordinates, and the way to type them. They are typed in a dialog, so that a form
 * never holds half of a position.
 * @param {PointRowProps} props
 */
export function PointRow(props) {
  const { name, point, hint, removal } = props;
  const { t } = useWords();
  const [typing, setTyping] = useState(false);
  return (
    <Row gap="xs">
      <Stack grow>
        {point ? (
          <Row wrap>
            <Text size="small" strong>
              {name}
            </Text>
            <Text size="small" color="muted">
              {isolate(formatPin(point))}
            </Text>
          </Row>
        ) : (
          <Text size="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {point && removal && <IconButton icon="trash-2" {...removal} />}
      <Button kind="quiet" small icon="edit-2" label={t('map.type')} onPress={() => setTyping(true)} />
      {typing && <TypingDialog {...props} onClose={() => setTyping(false)} />}
    </Row>
  );
}
