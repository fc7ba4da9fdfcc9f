import {locateAddress, surePlace} from '../../models/geo/locateAddress';
import {searchPlaces} from '../../models/geo/placeSearch';
import {distanceKm} from '../../models/geo/point';
import {loadPlaces} from '../../src/services/places.service';
import {LIMA} from '../support/samples';

const AREQUIPA = {lat: -16.4, lng: -71.54};
const labelOf = ({name, region}) => `${name}, ${region}`;
const locate = async (address, near = LIMA, country = 'PE') =>
  locateAddress(await loadPlaces(country), address, near);
const search = async (text, near = LIMA) =>
  searchPlaces(await loadPlaces('PE'), text, near).map(({place}) =>
    labelOf(place),
  );

test.each([
  ['Av. Larco 345, Miraflores, Lima', 'Miraflores'],
  ['av larco 345 miraflores lima peru', 'Miraflores'],
  ['AV. LARCO N° 345 - MIRAFLORES', 'Miraflores'],
  ['Av. Larco 345, Miraflores 15074, Perú', 'Miraflores'],
  ['Lima, Miraflores, Av. Larco 345', 'Miraflores'],
  ['Av. 28 de Julio 500 Miraflores', 'Miraflores'],
  ['Av. Arequipa 2450, San Isidro', 'San Isidro'],
  ['Arequipa 2450, San Isidro', 'San Isidro'],
  ['Av. Arequipa 1800, Lince, Lima', 'Lima'],
  ['Mercado Central, Ayacucho 100, Lima 1', 'Lima'],
  ['Jr. Huánuco s/n, Cercado de Lima', 'Lima'],
  ['Av. Próceres 1200, San Juan de Lurigancho, Lima', 'Lima'],
  ['Av. Benavides 4500, Surco, Lima', 'Santiago de Surco'],
  ['Av. Aviación 2800, San Borja', 'San Francisco De Borja'],
  ['Av. La Cultura 808, Santa Anita', 'Santa Anita - Los Ficus'],
  ['Jr. Huaraz 1500, brena', 'Breña'],
  ['Jesús María', 'Jesus Maria'],
])('"%s" is %s, in Lima', async (address, name) => {
  const places = await locate(address);
  expect(places.map(place => place.name)).toEqual([name]);
  expect(distanceKm(LIMA, places[0])).toBeLessThan(15);
});

test.each([
  'Av. Arequipa',
  'Av. Arequipa 1800',
  'Arequipa 1800',
  'Jirón Ayacucho 100',
  'Av. Simón Bolívar 900',
  'Jr. Puno 300 esquina con Ayacucho',
  'San Juan de Miraflores',
  'Puesto 14, pabellón B',
  ' , ',
])('"%s" names no place', async address => {
  expect(await locate(address)).toEqual([]);
});

test.each([
  ['PE', 'Calle Lima 200, Miraflores, Arequipa', 'Miraflores, Arequipa'],
  ['PE', 'Av. El Sol 100, Cusco', 'Cusco, Cuzco'],
  ['PE', 'Av. Grau 300, Huacho, Lima', 'Huacho, Lima'],
  ['PE', 'Jr. Pizarro 500, Trujillo, La Libertad', 'Trujillo, La Libertad'],
  ['VE', 'Av. Francisco de Miranda, Chacao, Caracas', 'Chacao, Miranda'],
  [
    'AR',
    'Av. Santa Fe 3200, Palermo, Buenos Aires',
    'Palermo, Buenos Aires F.D.',
  ],
  ['CO', 'Cra. 7 # 32-16, Bogotá D.C.', 'Bogotá, Bogota D.C.'],
  ['US', '120 Lincoln Street, Portland, Maine 04101', 'Portland, Maine'],
])(
  'in %s, "%s" is %s wherever the user is',
  async (country, address, label) => {
    expect((await locate(address, LIMA, country)).map(labelOf)).toEqual([
      label,
    ]);
  },
);

test('a namesake close by is taken, and far ones are left for the user to choose', async () => {
  const address = 'Calle Puno 10, Miraflores';
  expect((await locate(address, AREQUIPA)).map(labelOf)).toEqual([
    'Miraflores, Arequipa',
  ]);
  expect(await locate(address, {lat: -3.75, lng: -73.25})).toHaveLength(4);
});

test.each([
  ['Comas', undefined],
  ['Av. Sucre 500, Pueblo Libre', undefined],
  ['Jr. Junín 200, Comas', undefined],
  ['Comas, Lima', undefined],
  ['Av. Pachacútec 3000, Villa El Salvador 15828, Lima', undefined],
  ['Panamericana Norte Km 150, Lima', undefined],
  ['Av. Larco 345, 2do piso, Miraflores, Lima', 'Miraflores'],
  ['Av. Pachacútec 3000, Villa El Salvador, Lima', undefined],
  ['Av. Nicolás Ayllón 5000 Ate Lima', undefined],
  ['Av. Larco Miraflores Lima', undefined],
  ['Bodega Central, Jr. Puno 300, Lima', 'Lima'],
  ['Av. Larco 345 int. B, Miraflores, Perú', 'Miraflores'],
  ['Lima, Miraflores, Av. Larco 345', 'Miraflores'],
  ['Jr. Grau 100, Sicuani, Cusco', 'Sicuani'],
  ['Comas, Junín', 'Comas'],
  ['Av. Grau 300, Huacho, Lima', 'Huacho'],
  ['Av. El Sol 100, Cusco', 'Cusco'],
  ['Miraflores', 'Miraflores'],
])('from Lima, "%s" is taken unasked as %s', async (address, name) => {
  expect(surePlace(await loadPlaces('PE'), address, LIMA)?.name).toBe(name);
});

test.each([
  [
    'PE',
    'San Vicente de Cañete',
    'Jr. Grau 100, Cañete, Lima',
    'San Vicente de Cañete',
  ],
  ['PE', 'Chincha Alta', 'Av. Benavides 100, Chincha, Ica', undefined],
  ['PE', 'Nazca', 'Jr. Bolognesi 100, Nasca, Ica', undefined],
  ['PE', 'Nazca', 'Jr. Bolognesi 100, Nazca, Ica', 'Nazca'],
  [
    'MX',
    'San Pedro Garza García',
    'Av. Juárez 100, Guadalupe, Nuevo León, México',
    'Guadalupe',
  ],
  ['CO', 'Medellín', 'Calle 10 # 43-20, Medellín, Colombia', 'Medellín'],
  ['AR', 'Rosario', 'Córdoba y Corrientes, Rosario', 'Rosario'],
  ['VE', 'Caracas', 'Caracas, Edo. Miranda', 'Caracas'],
  ['VE', 'Caracas', 'Petare, Municipio Sucre, Caracas', 'Petare'],
])(
  'a region is not taken for the town of its name: in %s, from %s, "%s" is %s',
  async (country, home, address, name) => {
    const index = await loadPlaces(country);
    const {place} = index.all.find(each => each.place.name === home);
    expect(surePlace(index, address, place)?.name).toBe(name);
  },
);

test.each([
  ['Av. Río de Janeiro, Las Mercedes, Caracas 1060, Miranda', 'Caracas'],
  ['Av. Urdaneta Caracas', 'Caracas'],
  ['Av. Francisco de Miranda Chacao Caracas', 'Chacao'],
])('from Caracas, "%s" suggests %s', async (address, name) => {
  const places = await locate(address, {lat: 10.49, lng: -66.88}, 'VE');
  expect(places.map(place => place.name)).toEqual([name]);
});

test('suggestions put the nearest namesake first, and follow the typing', async () => {
  expect((await search('miraflores'))[0]).toBe('Miraflores, Lima');
  expect((await search('MIRAF', AREQUIPA))[0]).toBe('Miraflores, Arequipa');
  expect((await search('Miraflores, Areq'))[0]).toBe('Miraflores, Arequipa');
  expect((await search('Av. Grau 300, Barran'))[0]).toBe('Barranco, Lima');
  expect((await search('Surco'))[0]).toBe('Santiago de Surco, Lima');
  expect((await search('Lima', null))[0]).toBe('Lima, Lima');
  expect(await search('Av. Arequipa')).toEqual([]);
  expect(await search('s')).toHaveLength(8);
});

test('with no position city districts come before villages, and neighbours tell them apart', async () => {
  const options = searchPlaces(await loadPlaces('PE'), 'Miraflores', null);
  expect(options.map(option => option.neighbour)).toEqual([
    'Mariano Melgar',
    'San Isidro',
    'Punchao',
    'Alis',
  ]);
  expect((await search('Cusco', null))[0]).toBe('Cusco, Cuzco');
});

test('a country without a table has no places', async () => {
  expect(await locate('Lima', LIMA, 'ZZ')).toEqual([]);
});
