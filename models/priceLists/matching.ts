import {groupBy} from '../collections';
import type {Product} from '../products/product';
import {foldText} from '../text';
import type {Item} from './item';
import {remarkOn, type Note, type Problem, type Remark} from './remarks';

type Named = Pick<Product, 'name' | 'code' | 'pack'>;

function keysOf(named: Named) {
  const code = foldText(named.code);
  const name = foldText(named.name);
  const pack = named.pack ? named.pack.size + named.pack.unit : '';
  return {code, name, pack, identity: [code, name, pack].join('\n')};
}

/** Two products with the same identity are duplicates. */
export const identityOf = (named: Named) => keysOf(named).identity;

type Keyed<Source> = ReturnType<typeof keysOf> & {source: Source};
type KeyOf = (keyed: Keyed<Item | Product>) => string;

/** Rows and products that have no partner yet, and the pairs made so far. */
function pairing(items: Item[], catalog: Product[]) {
  const rows = new Set(
    items.map(source => ({
      ...keysOf({...source, pack: source.likelyPack}),
      source,
    })),
  );
  const products = new Set(
    catalog.map(source => ({...keysOf(source), source})),
  );
  const matches = new Map<Item, Product>();

  /** Pairs those that share a key: only where it leaves no choice, unless any choice will do. */
  function pairBy(keyOf: KeyOf, anyWillDo = false) {
    const candidates = groupBy([...products], keyOf);
    for (const [key, rivals] of groupBy(
      products.size > 0 ? [...rows] : [],
      keyOf,
    )) {
      const found = (key && candidates.get(key)) || [];
      const isClear = anyWillDo || (rivals.length === 1 && found.length === 1);
      rivals.forEach((row, index) => {
        const product = found[index];
        if (product && isClear) {
          matches.set(row.source, product.source);
          rows.delete(row);
          products.delete(product);
        }
      });
    }
  }
  return {rows, products, matches, pairBy};
}

/** Finds each row's product: by code and name, else by either. No product gets two rows. */
export function matchItems(items: Item[], catalog: Product[]) {
  const {rows, products, matches, pairBy} = pairing(items, catalog);
  const problems: Remark<Problem>[] = [];
  const twins = groupBy([...rows], row => row.identity);
  const everyRow = [...rows];
  const knownNames = new Set([...products].map(product => product.name));

  // A catalog may hold twins already, and its export must still match.
  pairBy(
    ({code, name, source}) =>
      JSON.stringify([
        code,
        name,
        source.pack?.size,
        source.pack?.unit,
        'currency' in source ? [source.currency] : source.currencies,
        source.price,
        source.stock,
        source.category,
        source.description,
      ]),
    true,
  );
  for (const group of twins.values()) {
    const kept = group.find(row => !rows.has(row)) ?? group[0];
    for (const row of group.filter(each => each !== kept && rows.has(each))) {
      problems.push(remarkOn(row.source, 'repeatsRow', kept.source.row));
      rows.delete(row);
    }
  }

  const taken = everyRow.filter(
    row => rows.has(row) || matches.has(row.source),
  );
  const byCode = groupBy(taken, row => row.code);
  const isRepeated = (code: string) =>
    code !== '' && (byCode.get(code)?.length ?? 0) > 1;
  const notes: Remark<Note>[] = taken
    .filter(row => isRepeated(row.code))
    .map(({source}) => remarkOn(source, 'codeRepeated', source.code));

  // Each pair made can leave another without a rival.
  for (let paired = -1; paired < matches.size;) {
    paired = matches.size;
    pairBy(({identity}) => identity);

    pairBy(({code, name}) => `${code}\n${name}`);
    // Excel drops the zeros of 00213 when it opens a CSV.
    pairBy(({code, name}) => `${code.replace(/^0+/, '')}\n${name}`);
    pairBy(({name, pack}) => `${name}\n${pack}`);
    pairBy(({name}) => name);
    // Lists get renumbered, so a code alone never gives a product another's name.
    pairBy(({code, name, source}) =>
      isRepeated(code) || ('row' in source && knownNames.has(name)) ? '' : code,
    );
  }

  const spareByName = groupBy([...products], product => product.name);
  const spareByCode = groupBy([...products], product => product.code);
  const mayBeKnown = ({code, name, pack, source}: Keyed<Item>) =>
    (code !== '' &&
      !isRepeated(code) &&
      (spareByCode.get(code)?.length ?? 0) > (spareByName.has(name) ? 0 : 1)) ||
    spareByName
      .get(name)
      ?.some(
        spare =>
          (!code || !spare.code || code === spare.code) &&
          (!source.pack || pack === spare.pack),
      );
  const unclearNames = new Set(
    [...rows].filter(mayBeKnown).map(row => row.name),
  );
  const added: Item[] = [];
  for (const {name, source} of rows) {
    if (unclearNames.has(name)) {
      problems.push(remarkOn(source, 'matchesSeveral'));
    } else {
      added.push(source);
    }
  }
  return {matches, added, problems, notes};
}
