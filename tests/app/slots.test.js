import { renderHook } from '@testing-library/react-native';
import { i18n } from '../../src/i18n';
import { openingText } from '../../src/i18n/hours';
import { slotText } from '../../src/i18n/slots';
import { useWords } from '../../src/i18n/useWords';
import { formatDay } from '../../utils/time.js';
import { fill, launch, see, signedInOwner, tap } from '../support/app/phone.js';
import { DAY, daily, scheduling, slotAt } from '../support/browser/jobs/hours.js';

test('a delivery is scheduled from its order, with a slot that had to be mended', async () => {
  const owner = await signedInOwner();
  await owner.patch('/store', { hours: daily(['09:00', '18:00']) });
  const order = await scheduling(owner);
  launch();
  await tap(/Client Essai/);
  await tap(/As soon as possible/);
  await tap(formatDay(DAY, 'en', 'dddd D MMMM'), 'radio');
  await fill({ Start: '17h15', End: '18,30' });
  await tap('End at 18:00');
  await tap('Save the slot');
  await see(/^Slot saved/);
  expect(await order.state()).toEqual(slotAt('17:15', '18:00'));
});

describe('in French, on Tuesday 5 January 2027', () => {
  const at = (time) => Date.parse(`2027-01-05T${time}Z`);
  const wordsNow = () => renderHook(useWords).result.current;
  beforeAll(() => i18n.changeLanguage('fr'));

  test('the opening hours say what comes next', () => {
    const away = { name: 'Congé', from: '2027-01-01', to: '2027-01-31', hours: {} };
    const words = wordsNow();
    for (const [hours, time, text, specialHours = []] of [
      [null, '10:00', 'Non définis'],
      [{}, '10:00', 'Fermé'],
      [daily(['00:00', '00:00']), '10:00', 'Ouvert 24\u00a0h/24'],
      [daily(['09:00', '21:00']), '08:59', 'Ouvre à 09:00'],
      [daily(['09:00', '21:00']), '09:00', 'Ferme à 21:00'],
      [daily(['09:00', '21:00']), '21:00', 'Ouvre demain à 09:00'],
      [daily(['18:00', '02:00']), '23:00', 'Ferme à 02:00'],
      [{ fri: [['11:00', '15:00']] }, '10:00', 'Ouvre vendredi à 11:00'],
      [daily(['09:00', '21:00']), '10:00', 'Ouvre lundi 1 février à 09:00', [away]],
    ])
      expect(openingText(words, { hours, specialHours }, at(time))).toBe(text);
  });

  test('a slot is named by its day', () => {
    const words = wordsNow();
    const textOn = (day) => slotText(words, slotAt('18:00', '18:30', day), at('23:59'));
    expect(['2026-12-31', '2027-01-04', '2027-01-05', '2027-01-06', '2027-01-15'].map(textOn)).toEqual([
      'Jeu. 31 déc. 2026 18:00–18:30',
      'Hier 18:00–18:30',
      'Aujourd’hui 18:00–18:30',
      'Demain 18:00–18:30',
      'Ven. 15 janv. 18:00–18:30',
    ]);
    expect(slotText(words, null, at('10:00'))).toBe('Dès que possible');
  });
});
