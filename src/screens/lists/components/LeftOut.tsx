import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../../models/collections';
import type {ListItem} from '../../../../models/lists/list';
import type {WhyLeftOut} from '../../../../models/lists/review';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {Txt} from '../../../components/Txt';

const TONES = {
  bought: 'success',
  notChosen: 'primary',
  notLinked: 'primary',
  ownBusiness: 'primary',
  gone: 'danger',
  outOfStock: 'danger',
} as const;

export function LeftOut({
  entries,
}: {
  entries: {item: ListItem; why: WhyLeftOut}[];
}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Txt kind="heading" role="heading">
        {t('lists.review.leftOut')}
      </Txt>
      {[...groupBy(entries, entry => entry.why)].map(([why, group]) => (
        <Column key={why} gap={4}>
          <Badge tone={TONES[why]} label={t(`lists.why.${why}`)} />
          <Txt>{group.map(({item}) => item.label).join(', ')}</Txt>
        </Column>
      ))}
    </Card>
  );
}
