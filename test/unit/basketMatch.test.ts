import {isTheThing} from '../../models/basket/match';

test.each([
  ['leche', 'Leche entera 1 L'],
  ['leche', 'Caja de leche evaporada x 24'],
  ['leche', 'Leche sin lactosa'],
  ['arros', 'Saco de arroz extra 50 kg'],
  ['Arroz extra 5 kg', 'ARROZ EXTRA x 50KG'],
  ['huevos', 'Huevo pardo, bandeja de 30'],
  ['harina', 'Harina de trigo'],
  ['sal', 'Sal de mesa'],
  ['agua', 'Agua 600 ml S/G'],
  ['atún', 'Atún en aceite 170 g'],
  ['aceite de oliva', 'Aceite oliva extra virgen'],
  ['pechuga de pollo', 'Pechuga de pollo sin piel'],
  ['bolsas de basura', 'Bolsa de basura 140 L'],
  ['dulce de leche', 'Dulce de leche 1 kg'],
  ['milk', 'Whole milk 1 L'],
  ['rice', 'Rice, long grain 5 kg'],
  ['rice', 'Bag of rice'],
  ['olive oil', 'Extra virgin olive oil'],
])('"%s" is "%s"', (label, name) => {
  expect(isTheThing(label, name)).toBe(true);
});

test.each([
  ['leche', 'Dulce de leche'],
  ['leche', 'Leche de coco'],
  ['leche', 'Leche condensada'],
  ['leche', 'Leche chocolate 200 ml'],
  ['leche', 'Leche de magnesia'],
  ['sal', 'Nachos con sal'],
  ['sal', 'Salsa'],
  ['sal', 'Sal de frutas'],
  ['azúcar', 'Ketchup sin azúcar'],
  ['arroz', 'Arroz con leche'],
  ['arroz', 'Aros de cebolla'],
  ['papa', 'Papas fritas'],
  ['papa', 'Papaya'],
  ['ajo', 'Ajo en polvo'],
  ['aceite', 'Aceite para motor'],
  ['huevos', 'Huevos de codorniz'],
  ['pan', 'Bolsa para pan'],
  ['pera', 'Tomate pera'],
  ['manzana', 'Agua mineral 2 L manzana'],
  ['agua con gas', 'Agua sin gas'],
  ['agua', 'Agua 600 ml C/G'],
  ['gaseosa', 'Gaseosa zero'],
  ['milk', 'Milk chocolate'],
  ['milk', 'Chocolate milk'],
  ['milk', 'Milk frother'],
  ['rice', 'Rice vinegar'],
  ['tomatoes', 'Tomato paste'],
  ['mango', 'Mango juice'],
  ['12', 'Huevos x 12'],
])('"%s" is not "%s"', (label, name) => {
  expect(isTheThing(label, name)).toBe(false);
});
