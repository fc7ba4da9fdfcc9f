import type {Plan} from '../../models/plans/plan';
import type {Category} from '../../models/products/category';
import {TEST_LOGINS} from './logins';

export const DISTRICTS = {
  Lima: {lat: -12.0495, lng: -77.0305, street: 'Jr. Huallaga'},
  Rímac: {lat: -12.033, lng: -77.031, street: 'Av. Francisco Pizarro'},
  Breña: {lat: -12.0561, lng: -77.0529, street: 'Av. Arica'},
  'La Victoria': {lat: -12.066, lng: -77.018, street: 'Av. Aviación'},
  'Jesús María': {lat: -12.074, lng: -77.047, street: 'Av. Arnaldo Márquez'},
  'San Luis': {lat: -12.0767, lng: -76.9943, street: 'Av. Nicolás Arriola'},
  'San Isidro': {lat: -12.0966, lng: -77.036, street: 'Av. Conquistadores'},
  Surquillo: {lat: -12.113, lng: -77.02, street: 'Av. Angamos Este'},
  Miraflores: {lat: -12.117, lng: -77.03, street: 'Av. José Pardo'},
  'Santa Anita': {lat: -12.046, lng: -76.968, street: 'Av. La Cultura'},
  Callao: {lat: -12.052, lng: -77.118, street: 'Av. Argentina'},
};

export interface SampleBusiness {
  name: string;
  district: keyof typeof DISTRICTS;
  sells: [Category, ...Category[]];
  products: number;
  plan?: Plan;
  currency?: string;
  customRate?: string;
  email?: string;
}

/** All of them are made up. */
// prettier-ignore
export const BUSINESSES: SampleBusiness[] = [
  {name: 'Mayorista La Canasta Llena', district: 'La Victoria', sells: ['pantry', 'produce', 'dairy', 'meat'], products: 36, plan: 'diamond', email: TEST_LOGINS.diamond.email},
  {name: 'Importadora Tres Faros', district: 'Lima', sells: ['pantry', 'drinks', 'dairy'], products: 26, plan: 'gold', currency: 'USD', customRate: '3.8', email: TEST_LOGINS.gold.email},
  {name: 'Verduras El Huerto Alegre', district: 'Breña', sells: ['produce'], products: 16, email: TEST_LOGINS.free.email},
  {name: 'Pesquera Ola Brava', district: 'Callao', sells: ['seafood'], products: 8, plan: 'diamond', currency: 'USD'},
  {name: 'Bebidas Garúa', district: 'San Luis', sells: ['drinks'], products: 9, plan: 'diamond', currency: 'USD', customRate: '3.77'},
  {name: 'Despensa Mediterránea', district: 'San Isidro', sells: ['pantry', 'dairy'], products: 12, plan: 'gold', currency: 'EUR'},
  {name: 'Avícola Gallo Madrugador', district: 'Rímac', sells: ['meat', 'dairy'], products: 13, plan: 'gold'},
  {name: 'Frutas Valle Dorado', district: 'San Luis', sells: ['produce'], products: 14, plan: 'gold'},
  {name: 'Empaques Hoja Verde', district: 'Lima', sells: ['packaging', 'cleaning'], products: 11, plan: 'gold', currency: 'USD'},
  {name: 'Abarrotes La Yapa', district: 'Lima', sells: ['pantry', 'dairy'], products: 20},
  {name: 'Comercial Sol de Junín', district: 'Santa Anita', sells: ['pantry'], products: 13},
  {name: 'Granos Puerta Andina', district: 'La Victoria', sells: ['pantry'], products: 10, currency: 'USD', customRate: '3.72'},
  {name: 'Chacra Fresca', district: 'Surquillo', sells: ['produce'], products: 12},
  {name: 'Tubérculos del Mantaro', district: 'Santa Anita', sells: ['produce'], products: 10},
  {name: 'Carnes El Buen Corte', district: 'Jesús María', sells: ['meat'], products: 8},
  {name: 'Frigorífico Pampa Alta', district: 'La Victoria', sells: ['meat'], products: 7, currency: 'USD'},
  {name: 'Pescadería La Caleta Azul', district: 'Surquillo', sells: ['seafood'], products: 8},
  {name: 'Lácteos Prado Serrano', district: 'Breña', sells: ['dairy'], products: 8},
  {name: 'Quesería Alpina del Sur', district: 'Miraflores', sells: ['dairy'], products: 6, currency: 'EUR', customRate: '4.15'},
  {name: 'Panadería Miga Tibia', district: 'Lima', sells: ['bakery'], products: 8},
  {name: 'Horno de la Alameda', district: 'Rímac', sells: ['bakery'], products: 7},
  {name: 'Licorería El Alambique', district: 'Miraflores', sells: ['drinks'], products: 8},
  {name: 'Limpieza Espuma Blanca', district: 'Jesús María', sells: ['cleaning'], products: 8},
  {name: 'Menaje Cocina Firme', district: 'Lima', sells: ['hardware', 'packaging'], products: 9, currency: 'USD'},
  {name: 'Bodega Esquina del Puerto', district: 'Callao', sells: ['pantry', 'drinks', 'cleaning'], products: 13},
];

export const BUYERS = [
  'Restaurante Fogón de Barro',
  'Cevichería Marea Mansa',
  'Pollería Brasa Lenta',
  'Café Balcón Verde',
  'Menú La Olla Contenta',
];
