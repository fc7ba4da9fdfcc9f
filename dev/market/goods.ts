import type {Category} from '../../models/products/category';
import type {Amount, Unit} from '../../models/products/pack';

export interface Good {
  name: string;
  category: Category;
  pack: Amount;
  /** A believable price in soles. */
  soles: number;
  /** The name of a Fluent Emoji. */
  picture: string;
}

// Name | pack | soles | picture
const TABLE: Partial<Record<Category, string>> = {
  pantry: `
    Arroz extra 5 kg | 5 kg | 22.5 | cooked-rice
    Arroz superior, saco 50 kg | 50 kg | 178 | sheaf-of-rice
    Aceite vegetal 5 L | 5 l | 42 | pouring-liquid
    Aceite vegetal 900 ml | 900 ml | 8.6 | pouring-liquid
    Azúcar rubia 5 kg | 5 kg | 19.5 | jar
    Sal de mesa 1 kg | 1 kg | 2 | salt
    Harina de trigo 1 kg | 1 kg | 5.8 | flatbread
    Fideos spaghetti 500 g | 500 g | 3.4 | spaghetti
    Atún en aceite 170 g | 170 g | 6.2 | canned-food
    Frijol canario 1 kg | 1 kg | 11 | beans
    Aceite de oliva extra virgen 1 L | 1 l | 46 | olive
    Café molido de Chanchamayo 500 g | 500 g | 27 | hot-beverage
    Miel de abeja 1 kg | 1 kg | 32 | honey-pot
    Chocolate de cobertura 1 kg | 1 kg | 38 | chocolate-bar
    Dulce de leche 1 kg | 1 kg | 15 | custard
    Té filtrante x 100 | 100 piece | 9 | teacup-without-handle`,
  produce: `
    Papa amarilla | 1 kg | 4.2 | potato
    Papa blanca, malla 10 kg | 10 kg | 21 | potato
    Cebolla roja | 1 kg | 2.9 | onion
    Tomate italiano | 1 kg | 3.8 | tomato
    Limón sutil | 1 kg | 5 | lime
    Ajo pelado 500 g | 500 g | 7 | garlic
    Ají amarillo | 1 kg | 6 | hot-pepper
    Camote amarillo | 1 kg | 2.6 | roasted-sweet-potato
    Palta fuerte | 1 kg | 8.5 | avocado
    Choclo serrano | 1 dozen | 20 | ear-of-corn
    Zanahoria | 1 kg | 2.4 | carrot
    Lechuga americana | 1 piece | 2.5 | leafy-green
    Culantro, atado | 1 piece | 1.5 | herb
    Mango Kent | 1 kg | 4.5 | mango
    Piña golden | 1 piece | 7 | pineapple
    Plátano de seda | 1 dozen | 6 | banana`,
  meat: `
    Pollo entero | 1 kg | 9.8 | poultry-leg
    Pechuga de pollo | 1 kg | 16.5 | poultry-leg
    Lomo fino de res | 1 kg | 58 | cut-of-meat
    Carne molida especial | 1 kg | 24 | cut-of-meat
    Panceta de cerdo | 1 kg | 23 | bacon
    Costilla de cerdo | 1 kg | 25 | meat-on-bone
    Corazón de res | 1 kg | 17 | cut-of-meat
    Tocino ahumado 500 g | 500 g | 21 | bacon`,
  seafood: `
    Bonito entero | 1 kg | 10 | fish
    Filete de perico | 1 kg | 32 | tropical-fish
    Corvina entera | 1 kg | 42 | fish
    Langostino pelado | 1 kg | 45 | shrimp
    Pulpo | 1 kg | 48 | octopus
    Calamar limpio | 1 kg | 26 | squid
    Conchas de abanico | 1 dozen | 24 | oyster
    Cangrejo | 1 dozen | 30 | crab`,
  dairy: `
    Huevos pardos, bandeja de 30 | 30 piece | 17 | egg
    Huevos de corral | 1 dozen | 10.5 | egg
    Leche entera 1 L | 1 l | 5.4 | glass-of-milk
    Leche evaporada 400 g | 400 g | 4.1 | canned-food
    Queso fresco | 1 kg | 22 | cheese-wedge
    Queso mozzarella 2.5 kg | 2.5 kg | 76 | cheese-wedge
    Mantequilla con sal 200 g | 200 g | 9.5 | butter
    Yogur natural 1 L | 1 l | 8 | glass-of-milk`,
  bakery: `
    Pan francés | 1 dozen | 4 | baguette-bread
    Pan de molde 650 g | 650 g | 9 | bread
    Pan ciabatta | 1 dozen | 5.5 | flatbread
    Croissant | 6 piece | 13 | croissant
    Alfajores | 1 dozen | 18 | cookie
    Torta tres leches | 1 piece | 55 | shortcake
    Pie de limón | 1 piece | 42 | pie
    Empanadas de carne | 6 piece | 27 | dumpling`,
  drinks: `
    Agua de mesa, bidón 20 L | 20 l | 17 | droplet
    Agua sin gas 625 ml | 625 ml | 1.2 | droplet
    Gaseosa 3 L | 3 l | 10 | cup-with-straw
    Chicha morada 2 L | 2 l | 9 | cup-with-straw
    Jugo de naranja 1 L | 1 l | 6.5 | beverage-box
    Cerveza rubia, caja de 12 | 12 piece | 68 | beer-mug
    Vino tinto 750 ml | 750 ml | 29 | wine-glass
    Pisco quebranta 750 ml | 750 ml | 39 | tumbler-glass
    Hielo en cubos 3 kg | 3 kg | 6 | ice`,
  cleaning: `
    Detergente 4 kg | 4 kg | 34 | bubbles
    Lejía 4 L | 4 l | 11 | bucket
    Lavavajillas líquido 4 L | 4 l | 28 | lotion-bottle
    Jabón de manos | 6 piece | 14 | soap
    Esponjas doble cara | 1 dozen | 13 | sponge
    Papel toalla | 6 piece | 19 | roll-of-paper
    Guantes de nitrilo x 100 | 100 piece | 22 | gloves
    Escoba | 1 piece | 12 | broom`,
  packaging: `
    Envases para llevar x 100 | 100 piece | 38 | takeout-box
    Bolsas de papel x 100 | 100 piece | 24 | shopping-bags
    Vasos de cartón x 50 | 50 piece | 11 | cup-with-straw
    Cubiertos de madera x 100 | 100 piece | 14 | fork-and-knife
    Cajas de cartón x 25 | 25 piece | 45 | package`,
  hardware: `
    Cuchillo de chef | 1 piece | 85 | kitchen-knife
    Sartén de acero | 1 piece | 95 | cooking
    Olla industrial | 1 piece | 210 | pot-of-food
    Balanza digital | 1 piece | 120 | balance-scale
    Carbón 5 kg | 5 kg | 24 | fire`,
};

export const GOODS = Object.entries(TABLE).flatMap(([category, rows]) =>
  rows
    .trim()
    .split('\n')
    .map((row): Good => {
      const [name = '', pack = '', soles, picture = ''] = row
        .trim()
        .split(' | ');
      const [size = '', unit] = pack.split(' ');
      return {
        name,
        category: category as Category,
        pack: {size, unit: unit as Unit},
        soles: Number(soles),
        picture,
      };
    }),
);
