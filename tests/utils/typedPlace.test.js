import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWNS, findTowns, townOfAddress } from '../../utils/places/towns.js';
import { formatPin, mayBeTown, readPlace } from '../../utils/places/typedPlace.js';
import { forAll } from './property.js';

const PIN = { lat: 33.5731, lng: -7.5898 };

const degrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
const pinsInMorocco = fc.tuple(degrees(20.5, 36), degrees(-17.5, -1)).map(([lat, lng]) => ({ lat, lng }));

test('coordinates are read as people type them', () => {
  for (const text of [
    '33.5731, -7.5898',
    '33.5731,-7.5898',
    '33,5731 -7,5898',
    '33,5731,-7,5898',
    '33,5731 ; -7,5898',
    '33.5731-7.5898',
    '33.5731, - 7.5898',
    '(33.5731, −7.5898)',
    '\u200f٣٣٫٥٧٣١، -٧٫٥٨٩٨\u200f',
    '33.5731° N, 7.5898° W',
    '33,5731N 7,5898O',
    `33°34'23.16"N 7°35'23.28"W`,
    '33°34′23.16″N 7°35′23.28″W',
    'Lat: 33.5731 Lng: -7.5898',
    'Salam, 2 pains à 1,50. Je suis ici 33.5731, -7.5898 merci',
  ])
    assert.deepEqual(readPlace(text), { value: PIN }, text);
  assert.deepEqual(readPlace('23.68, -15.95').value, { lat: 23.68, lng: -15.95 });
  assert.deepEqual(readPlace('48.8566, 2.3522').value, { lat: 48.8566, lng: 2.3522 });
  assert.deepEqual(readPlace('34, -5').value, { lat: 34, lng: -5 });
});

test('a link gives the place that it marks, alone or inside a message', () => {
  for (const link of [
    'https://maps.google.com/?q=33.5731,-7.5898',
    'https://maps.google.com/?q=33.5731, -7.5898',
    'https://maps.google.com/maps?q=33.5731%2C-7.5898&z=17&hl=fr',
    'http://maps.google.com/maps?q=loc:33.5731,-7.5898',
    'maps.google.com/?q=33.5731,-7.5898',
    'https://www.google.com/maps/search/?api=1&query=33.5731%2C-7.5898',
    'https://www.google.com/maps/search/33.5731,+-7.5898?entry=tts',
    'https://www.google.com/maps/@33.5731,-7.5898,15z',
    'https://www.google.com/maps/place/33.5731,-7.5898/@33.6,-7.6,17z',
    'https://www.google.com/maps/place/Caf%C3%A9+100%/@33.6,-7.6,17z/data=!3m1!4b1!4m6!3m5!8m2!3d33.5731!4d-7.5898!16s',
    'https://www.google.com/maps/dir/33.9,-6.8/33.5731,-7.5898/@33.7,-7.2,10z',
    'https://www.google.com/maps/dir/?api=1&origin=33.9,-6.8&destination=33.5731,-7.5898',
    'https://maps.apple.com/?ll=33.5731,-7.5898&q=Rep%C3%A8re',
    'https://waze.com/ul?ll=33.5731%2C-7.5898&navigate=yes',
    'https://www.openstreetmap.org/?mlat=33.5731&mlon=-7.5898#map=12/33.6/-7.6',
    'geo:33.5731,-7.5898',
    'geo:33.5731,-7.5898,12;u=35',
    'geo:0,0?q=33.5731,-7.5898(Chez moi)',
  ]) {
    assert.deepEqual(readPlace(link), { value: PIN }, link);
    assert.deepEqual(
      readPlace(`[18:02, 05/01/2027] Client: الموقع ${link}.\n3e étage`),
      { value: PIN },
      link,
    );
  }
});

test('what holds no position is refused with its cause', () => {
  for (const text of [
    'https://maps.app.goo.gl/AbC123xyz',
    'Ici : https://goo.gl/maps/AbC123',
    'maps.app.goo.gl/AbC123',
  ])
    assert.deepEqual(readPlace(text), { code: 'short_link' }, text);
  assert.deepEqual(readPlace('https://maps.app.goo.gl/AbC123 33.5731, -7.5898'), { value: PIN });

  for (const text of [
    '',
    'Casablanca',
    '20 150',
    '20-150',
    '33,57',
    '33.5731',
    '06 12 34 56 78',
    'Total 12,50 15,00 DH',
    '133.5731, -7.5898',
    '33.5731, -187.5898',
    `33°74'23"N 7°35'23"W`,
    'geo:0,0?q=Casablanca',
    'https://www.google.com/maps/place/Casablanca',
  ])
    assert.deepEqual(readPlace(text), { code: 'bad_place' }, text);
});

test('a pin reads back from its text and from a link, and is offered when it is swapped or lacks its minus', () => {
  forAll(pinsInMorocco, (pin) => {
    assert.deepEqual(readPlace(formatPin(pin)), { value: pin });
    assert.deepEqual(readPlace(formatPin(pin).replace(', ', ' ').replaceAll('.', ',')), { value: pin });
    assert.deepEqual(readPlace(`https://maps.google.com/?q=${pin.lat},${pin.lng}`), { value: pin });
    assert.deepEqual(readPlace(formatPin(pin).replace('-', '')), { code: 'bad_place', signed: pin });
    assert.deepEqual(readPlace(formatPin({ lat: pin.lng, lng: pin.lat })), {
      code: 'swapped_place',
      swapped: pin,
    });
  });
});

test('any text gives a point on Earth or a cause', () => {
  const pieces = [
    'geo:',
    'https://a.bc/',
    '?q=',
    '@',
    '%',
    '-',
    ',',
    '.',
    ' ',
    '°',
    'N',
    'W',
    '7',
    '33',
    '999',
    '٣',
  ];
  forAll(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 20 }), (text) => {
    const { value, code } = readPlace(text);
    assert.ok(code ?? (Math.abs(value.lat) <= 90 && Math.abs(value.lng) <= 180));
  });
});

test('names and postal codes are looked up, and half-typed coordinates and links are not', () => {
  const texts = ['fes', 'فاس', '٢٠ ٢٥٠', '202', '33.57', '33.5731, -', '0612345678', 'https://a.bc/d', ' '];
  assert.deepEqual(texts.filter(mayBeTown), texts.slice(0, 4));
});

test('a postal code or a name finds its town first', () => {
  for (const [query, name] of Object.entries({
    20250: 'Casablanca',
    '٢٠ ٢٥٠': 'Casablanca',
    casa: 'Casablanca',
    البيضاء: 'Casablanca',
    fes: 'Fès',
    FEZ: 'Fès',
    فاس: 'Fès',
    tangier: 'Tanger',
    اكادير: 'Agadir',
    رباط: 'Rabat',
    eljadida: 'El Jadida',
    "m'diq": 'M’diq',
    hoceima: 'Al Hoceïma',
    'Maârif, Casablanca': 'Casablanca',
  }))
    assert.equal(findTowns(query)[0]?.placeName, name, query);
  assert.ok(findTowns('dakhla')[0].lat < 24, 'the city comes before the district of Agadir');
  for (const query of ['', '-', '2', '99999', 'Zzyzx']) assert.deepEqual(findTowns(query), [], query);
});

test('every town is found by each of its names, and its position is taken as typed', () => {
  assert.equal(TOWNS.length, 501);
  for (const town of TOWNS) {
    for (const name of [town.placeName, town.arabicName ?? town.placeName])
      assert.ok(findTowns(name).includes(town), name);
    assert.deepEqual(readPlace(formatPin(town)).value, { lat: town.lat, lng: town.lng });
  }
});

test("an address's town is the last that it names", () => {
  assert.equal(townOfAddress('12 rue de Fès, Tanger').placeName, 'Tanger');
  assert.equal(townOfAddress('زنقة 3، مراكش').placeName, 'Marrakech');
  assert.equal(townOfAddress('1 rue Atlas'), undefined);
});
