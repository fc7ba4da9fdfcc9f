import {useMemo, useState} from 'react';
import type {DecimalSign} from '../../../models/money/format';
import {roomLeft} from '../../../models/plans/plan';
import {
  hasNameAndPrice,
  layoutOf,
  suggestColumns,
  withColumn,
  type Field,
} from '../../../models/priceLists/columns';
import {previewImport} from '../../../models/priceLists/preview';
import {readTable} from '../../../models/priceLists/readTable';
import {answersSchema, type Answers} from '../../../models/priceLists/schemas';
import type {Table} from '../../../models/priceLists/table';
import type {Product} from '../../../models/products/product';
import {Refusal} from '../../../models/refusal';
import type {Supplier} from '../../../models/suppliers/supplier';
import {useFormat} from '../../context/localeContext';
import {choicesMade} from '../../features/priceLists/priceListsSlice';
import {useForm} from '../../hooks/useForm';
import {useAppStore} from '../../store';

/** How a sheet is to be read, and what importing it would then do. */
export function useImportDraft(
  table: Table,
  catalog: Product[],
  supplier: Supplier,
) {
  const format = useFormat();
  const store = useAppStore();
  const {priceCurrency} = supplier;
  // Answers given under one title's currency don't hold under another's.
  const layout = layoutOf([...(table.currencies ?? []), ...table.headers]);
  const [known] = useState(() =>
    store.getState().priceLists.choices.find(each => each.layout === layout),
  );
  const [columns, setColumns] = useState(
    () =>
      known?.columns ??
      suggestColumns(table.headers, priceCurrency, table.rows),
  );
  const [chosen, chooseSign] = useState<DecimalSign>();
  const fallback = known?.decimalSign ?? format.decimalSign;
  const reading = useMemo(
    () => readTable(table, columns, {fallback, chosen}, priceCurrency),
    [table, columns, fallback, chosen, priceCurrency],
  );

  const form = useForm({
    schema: answersSchema,
    initial: {
      currency: priceCurrency,
      forAll: false,
      category: supplier.category,
      publish: true,
      ...known?.answers,
      stock: format.editable(known?.answers.stock ?? null),
    },
    async save(valid): Promise<void> {
      if (!suffice(valid)) {
        throw new Refusal('priceLists.refusals.needsStock');
      }
      const decimalSign = chosen ?? known?.decimalSign;
      store.dispatch(
        choicesMade({layout, columns, decimalSign, answers: valid}),
      );
      setAnswers(valid);
    },
  });
  const {currency, forAll} = form.values;
  const preview = useMemo(
    () => previewImport(reading, catalog, {currency, forAll}),
    [reading, catalog, currency, forAll],
  );
  const suffice = ({stock}: Answers): boolean =>
    stock !== null || !preview.lacks.stock;
  // A list that was imported before goes straight to its preview.
  const [answers, setAnswers] = useState(
    known && suffice(known.answers) ? known.answers : null,
  );

  return {
    columns,
    isReadable: hasNameAndPrice(columns),
    setColumn: (field: Field, index?: number) =>
      setColumns(withColumn(columns, field, index)),
    twoWays: reading.twoWays,
    chooseSign,
    form,
    preview,
    room: roomLeft(supplier.plan, catalog.length),
    /** Null until the supplier has answered. */
    defaults: answers && {...answers, stock: answers.stock ?? 0},
    askAgain: () => setAnswers(null),
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
