import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELDS, type Field} from '../../../../models/priceLists/columns';
import {
  columnLetter,
  samplesOf,
  type Table,
} from '../../../../models/priceLists/table';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/layout';
import {SelectField} from '../../../components/SelectField';
import {Txt} from '../../../components/Txt';
import type {ImportDraft} from '../useImportDraft';

const NONE = 'none';
const isRequired = (field: Field) => field === 'name' || field === 'price';

export function ColumnFields({
  table,
  draft: {columns, setColumn},
}: {
  table: Table;
  draft: ImportDraft;
}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState<readonly Field[]>(
    FIELDS.filter(field => isRequired(field) || columns[field] !== undefined),
  );
  const options = table.headers.map((header, index) => ({
    value: String(index),
    label: [columnLetter(index), header].filter(Boolean).join(' · '),
  }));
  const orNone = [
    {value: NONE, label: t('priceLists.questions.noColumn')},
    ...options,
  ];
  return (
    <Column>
      <Txt kind="heading" role="heading">
        {t('priceLists.questions.columns')}
      </Txt>
      {shown.map(field => {
        const index = columns[field];
        return (
          <SelectField
            key={field}
            label={t(`priceLists.fields.${field}`)}
            value={String(index ?? NONE)}
            options={isRequired(field) ? options : orNone}
            hint={
              index === undefined
                ? undefined
                : samplesOf(table, index).join('  |  ')
            }
            error={
              isRequired(field) && index === undefined
                ? t('common.refusals.chooseOne')
                : undefined
            }
            onChange={value =>
              setColumn(field, value === NONE ? undefined : Number(value))
            }
          />
        );
      })}
      {shown.length < FIELDS.length && (
        <Button
          small
          look="tinted"
          label={t('priceLists.questions.moreColumns')}
          onPress={() => setShown(FIELDS)}
        />
      )}
    </Column>
  );
}
