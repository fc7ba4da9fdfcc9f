// What matching knows about groceries. Each list holds search keys, so accents,
// plurals and sound-alike spellings need no entries of their own.
import {keyOf, wordsOf} from '../search/words';

const keysOf = (words: string) => new Set(wordsOf(words).map(keyOf));

const ENGLISH_GOODS = `
  almond apple asparagus avocado bacon bar basil bean beef beer beet berry biscuit bleach blueberry bread broth bun
  butter cabbage cake candy carrot celery cheese cherry chicken cinnamon cleaner coconut coffee cookie corn cracker
  cream crisp cucumber dough dressing drink egg fish flour garlic ginger grape ham honey ice jam jelly juice lemon
  lentil lettuce meat milk mint mushroom mustard noodle nut oat oil onion orange paper peach peanut pear pepper
  pineapple pork potato pudding pumpkin raspberry rice salad salt sauce sausage seed shrimp soap soup spinach spread
  starch strawberry sugar syrup tea tomato turkey vanilla vinegar water wheat wine yeast`;

const SPANISH_AND_SHARED_GOODS = `
  aceite aceituna acelga agua aguacate aji ajo albahaca alcachofa almendra aloe apio arandano arroz arveja atun avena
  azucar banana bebida berenjena betarraga brocoli cacao cafe calabaza caldo camaron camote canela caraota carne
  cebolla cerdo cereal cereza cerveza champinon chicha choclo chocolate chorizo cilantro ciruela coco coliflor crema culantro
  detergente dulce durazno empanada esparrago espinaca fideo frambuesa fresa frijol fruta fruto frutilla galleta
  garbanzo gaseosa gelatina guayaba harina helado huevo jabon jamon jengibre jugo ketchup kiwi langostino leche
  lechuga lenteja limon limonada lucuma maiz mandarina mango mani manteca mantequilla manzana maracuya mayonesa
  melon menta mermelada miel mora mostaza nachos naranja nectar oliva olive palta pan papa papaya pasta pastel pavo
  pepino pera perejil pescado pimenton pimienta pimiento pina pizza platano pollo poroto pure queso quinua refresco
  repollo sal salchicha salsa sandia sesamo sopa soya tocino tomate torta trigo uva vainilla vinagre vino yogur
  yogurt yuca zanahoria zapallo zumo`;

/** Words that may follow the noun in an English name: "Rice, long grain". */
export const ENGLISH_QUALITIES = keysOf(`
  basmati black brown extra fresh frozen grade grain green jasmine large long medium organic plain premium red ripe
  skim small unsalted virgin white whole yellow
  canola cooking granulated mineral purpose range sea still sunflower table vegetable`);

/** A name with a second one of these is another product: "Leche de coco". */
export const GOODS = keysOf(`${ENGLISH_GOODS} ${SPANISH_AND_SHARED_GOODS}`);

const spanishKeys = keysOf(SPANISH_AND_SHARED_GOODS);

/** A name with one of these is English, where the noun comes last. */
export const ENGLISH_MARKS = new Set(
  [...keysOf(ENGLISH_GOODS)].filter(key => !spanishKeys.has(key)),
);

/** They say nothing of what is inside: "Saco de arroz" is rice. */
export const CONTAINERS = keysOf(`
  atado balde bandeja bidon bolsa botella bulto caja cajon costal fardo frasco galon jaba lata malla manojo
  paquete plancha pote rollo saco sobre tarro
  bag bottle box bunch can carton case crate gallon jar pack sack tray tub`);

/** With one of these it is no longer the plain thing: "Papas fritas". */
export const ALTERATIONS = keysOf(`
  ahumado ahumada almibar chips condensada congelado congelada conserva deshidratado deshidratada destilada
  encurtido encurtida esencia frito frita impalpable instantaneo instantanea media medio micelar mitad oxigenada
  polvo precocido rallado rallada relleno rellena sabor saborizado saborizada seco seca tonica
  condensed dried flavored flavoured fried instant pickled powder powdered smoked sparkling tonic
  descafeinado decaf diet light zero
  ala alita corazon espinazo higado menudencia molleja pata pechuga pierna
  asada bebe chocolatada codorniz corporal esencial motor sorpresa`);

/** What follows one of these describes the noun before it. */
export const LINKS = new Set(
  wordsOf('a al con de del en para sin y and for in of with without'),
);

export const ABSENCES = new Set(['sin', 'without']);

/** They describe a good, and leave it the plain thing. */
export const PLAIN_KINDS = keysOf(`
  amarilla blanca blanco campo corral descremada entera entero evaporada extra fina frances fresca fresco grande
  granel granja grano gruesa lavada limpia marina mesa mineral morada negra pardo primera purificada roja rosada
  rosado uht vegetal yodada`);

/**
 * Nouns that also begin the names of quite other products: "Sal Andrews".
 * Beside one, an unknown word passes as a brand only if a plain kind is named.
 */
export const OFTEN_BORROWED = keysOf(
  'aceite agua carne cebolla cerdo huevo leche pan papa pavo pescado pollo sal',
);

/** What a good is ordinarily made from or packed in: "Harina de trigo". */
export const ORDINARY_SOURCES = new Map(
  Object.entries({
    aceite: 'canola girasol maiz soya',
    agua: 'manantial',
    atun: 'aceite agua filete trozos',
    azucar: 'cana',
    flour: 'wheat',
    harina: 'trigo',
    huevo: 'gallina',
    leche: 'vaca',
    lomo: 'res',
    mantequilla: 'sal',
    naranja: 'jugo',
    oil: 'corn',
    pan: 'molde',
    tocino: 'ahumado',
  }).map(([good, sources]) => [keyOf(good), keysOf(sources)]),
);
