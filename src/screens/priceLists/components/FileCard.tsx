import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {SelectField} from '../../../components/SelectField';
import {Txt} from '../../../components/Txt';
import {useCounted} from '../../../hooks/useCounted';
import type {PriceListFile} from '../usePriceListFile';

export function FileCard({file}: {file: PriceListFile}) {
  const {t} = useTranslation();
  const counted = useCounted();
  return (
    <Card>
      <Row gap={12}>
        <IconTile name="document-text-outline" />
        <Column grow gap={0}>
          <Txt kind="strong" numberOfLines={2}>
            {file.name}
          </Txt>
          <Txt kind="caption" color="muted">
            {t('priceLists.import.rows', counted(file.table.rows.length))}
          </Txt>
        </Column>
        <IconButton
          icon="close"
          label={t('priceLists.import.another')}
          onPress={file.close}
        />
      </Row>
      {file.tables.length > 1 && (
        <SelectField
          label={t('priceLists.import.sheet')}
          hint={t('priceLists.import.sheetHint', {sheets: file.tables.length})}
          value={file.table.name}
          options={file.tables.map(({name}) => ({value: name, label: name}))}
          onChange={file.showSheet}
        />
      )}
    </Card>
  );
}
