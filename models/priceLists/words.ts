import {CATEGORIES, type Category} from '../products/category';
import {foldText} from '../text';

const CATEGORY_WORDS: Record<Category, RegExp> = {
  produce:
    /\b(produce|frutas?|fruits?|verdura\w*|vegeta(les|bles?)|hortalizas?|tuberculos?)\b/,
  meat: /\b(meats?|poultry|carn(es?|icos?|iceria)|aves|pollos?|embutidos?|charcuteria|fiambres?)\b/,
  seafood: /\b(seafood|fish|pescad\w+|mariscos?)\b/,
  dairy: /\b(dairy|eggs|cheeses?|lacteos?|huevos|quesos?|leches?)\b/,
  bakery: /\b(bakery|breads?|pan|panes|panaderia|pasteleria)\b/,
  pantry:
    /\b(pantry|grocer\w+|abarrotes?|viveres|despensa|almacen|granos|cereales|enlatados|conservas|harinas|pastas|condimentos)\b/,
  drinks:
    /\b(drinks?|beverages?|bebidas?|liquidos|refrescos?|gaseosas?|jugos?|aguas?|licores|cervezas?|vinos?)\b/,
  cleaning: /\b(cleaning|limpieza|aseo|detergentes?)\b/,
  packaging:
    /\b(packaging|disposables?|empaques?|envases?|embalajes?|desechables?|descartables?)\b/,
  hardware: /\b(hardware|equipment|tools|ferreteria|herramientas?|equipos?)\b/,
  other: /^(others?|otr[oa]s?|varios)$/,
};

/** Our category for one of the supplier's own, if its name tells. */
export function categoryNamed(text: string) {
  const words = foldText(text);
  return CATEGORIES.find(category => CATEGORY_WORDS[category].test(words));
}

const YES =
  /^(si|s|yes|y|x|ok|true|verdadero|hay|disponible|available|(en|in) ?stock|activ[oe])$/;
const NO =
  /^(no|n|false|falso|no hay|agotad[oa]|no disponible|sin (stock|existencias?)|out ?of ?stock|sold out|inactiv[oe])$/;

/** Undefined for text that says neither. */
export function yesOrNo(text: string) {
  const words = foldText(text);
  return YES.test(words) || (NO.test(words) ? false : undefined);
}
