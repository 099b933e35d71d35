import { Notice } from '@kit/Notice';
import { useWords } from '../../i18n/useWords';

/**
 * Offers the position that swapped or unsigned coordinates must have meant.
 * @param {{ reading: import('../../../utils/places/typedPlace.js').PlaceReading, onAccept: (pin: import('../../../utils/types.js').Pin) => void }} props
 */
export function MeantPlace({ reading: { swapped, signed }, onAccept }) {
  const { t } = useWords();
  const meant = swapped ?? signed;
  if (!meant) return null;
  return (
    <Notice
      text={t(swapped ? 'field.swapped_place' : 'map.noMinus')}
      action={{ label: t(swapped ? 'map.swap' : 'map.addMinus'), onPress: () => onAccept(meant) }}
    />
  );
}
