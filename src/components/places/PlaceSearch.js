// One field for a town, a postal code, coordinates or a pasted link.
import { useState } from 'react';
import { IconButton } from '@kit/Button';
import { MenuRow } from '@kit/list/ListRow';
import { Stack } from '@kit/Stack';
import { TextField } from '@kit/fields/TextField';
import { LIMITS } from '../../../utils/limits.js';
import { formatPin, mayBeTown, readPlace } from '../../../utils/places/typedPlace.js';
import { isBlank } from '../../../utils/text.js';
import { failureText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';
import { IN_TYPED_ORDER } from '../forms/fields';
import { MeantPlace } from './MeantPlace';
import { regionName, townName } from './townName';
import { useTowns } from './useTowns';

/** @import { Pin } from '../../../utils/types.js' */
/** @import { MapSetting } from '../../state/views/useMapSetting' */

const MOST_SHOWN = 4;

/**
 * The state of a `PlaceSearch`.
 * @param {MapSetting} setting
 * @param {string} [initialText]
 */
export function usePlaceSearch({ findTowns }, initialText = '') {
  const [text, setText] = useState(initialText);
  const [checked, setChecked] = useState(false);
  const reading = readPlace(text);
  const isTown = reading.code === 'bad_place' && mayBeTown(text) && text.length <= LIMITS.name;
  const lookUp = useTowns(findTowns, isTown ? text.trim() : '');

  return {
    text,
    reading,
    ...lookUp,
    isTown,
    /** Half-typed coordinates are not yet a mistake. */
    fault: reading.code === 'bad_place' && !checked ? undefined : reading.code,
    check: () => setChecked(true),
    /** @param {string} typed */
    setText(typed) {
      // What is pasted is whole, and so can be judged at once.
      setChecked(typed.length > text.length + 1 && !mayBeTown(typed) && !isBlank(typed));
      setText(typed);
    },
  };
}

/**
 * @param {object} props
 * @param {ReturnType<typeof usePlaceSearch>} props.search
 * @param {(town: Pin) => void} props.onTown
 * @param {(pin: Pin) => void} [props.onPin] The text has come to hold a position.
 * @param {() => void} props.onSubmit
 * @param {boolean} [props.autoFocus]
 */
export function PlaceSearch({ search, onTown, onPin, onSubmit, autoFocus }) {
  const words = useWords();
  const { t, format } = words;
  const { text, reading, fault, towns, failure, settled } = search;
  const [prefilled] = useState(text !== '');
  const meant = reading.swapped ?? reading.signed;

  /** @param {string} typed */
  function type(typed) {
    search.setText(typed);
    const { value } = readPlace(typed);
    if (value) onPin?.(value);
  }

  /** @param {Pin} town */
  function choose({ lat, lng }) {
    search.setText('');
    onTown({ lat, lng });
  }

  function hint() {
    if (!settled || towns.length > 0) return undefined;
    return failure ? failureText(words, failure) : t('map.noTown');
  }

  return (
    <Stack gap="sm">
      <TextField
        label={t('map.search')}
        value={text}
        error={fault && !meant ? t(`field.${fault}`) : undefined}
        hint={hint()}
        autoFocus={autoFocus}
        selectTextOnFocus={prefilled}
        style={search.isTown ? undefined : IN_TYPED_ORDER}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChange={type}
        onSubmitEditing={() => (search.isTown ? settled && towns[0] && choose(towns[0]) : onSubmit())}
        accessory={
          text !== '' && <IconButton icon="x" label={t('common.clearSearch')} onPress={() => type('')} />
        }
      />
      <MeantPlace reading={reading} onAccept={(pin) => type(formatPin(pin))} />
      {towns.length > 0 && (
        <Stack>
          {towns.slice(0, MOST_SHOWN).map((town, index) => (
            <MenuRow
              key={index}
              icon="map-pin"
              label={townName(town, format.locale)}
              value={town.postalCode ?? regionName(town, format.locale)}
              onPress={() => choose(town)}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
