import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionMenu, type NamedAction} from '../../../components/ActionMenu';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {SwipeRow} from '../../../components/SwipeRow';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {selectList, type ListView} from '../../../features/lists/listViews';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store';
import {progressText} from '../listText';
import {BudgetProgress} from './BudgetProgress';

interface Props {
  listId: string;
  actionsFor(view: ListView): Record<'edit' | 'remove', NamedAction>;
}

export function ListCard({listId, actionsFor}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const view = useAppSelector(state => selectList(state, listId));
  if (!view) {
    return null;
  }

  const {list, items, totals} = view;
  const actions = actionsFor(view);
  const isDone = items.length > 0 && totals.boughtCount === items.length;
  return (
    <SwipeRow
      key={list.id}
      actions={[
        {...actions.edit, label: t('common.edit')},
        {...actions.remove, label: t('common.delete')},
      ]}>
      <Card onPress={() => navigate('ListDetail', {listId: list.id})}>
        <Row gap={12} style={styles.head}>
          <IconTile
            name={isDone ? 'checkmark-done' : 'basket'}
            tone={isDone ? 'success' : 'primary'}
          />
          <Column gap={2} grow>
            <Txt kind="heading" numberOfLines={2}>
              {list.name}
            </Txt>
            <Txt kind="caption" color="muted">
              {progressText(view, t)}
            </Txt>
          </Column>
        </Row>
        <Row spread wrap gap={4}>
          <Txt kind="price" color={totals.overBudget ? 'danger' : 'primary'}>
            {list.budget
              ? format.number(totals.planned)
              : format.money(totals.planned, list.currency)}
            {!!list.budget && (
              <Txt
                kind="name"
                color="muted">{` / ${format.money(list.budget, list.currency)}`}</Txt>
            )}
          </Txt>
          {totals.overBudget && (
            <Badge tone="danger" label={t('lists.overBudget')} />
          )}
          {!list.budget && (
            <Txt kind="caption" color="muted">
              {t('lists.noBudget')}
            </Txt>
          )}
        </Row>
        <BudgetProgress totals={totals} />
      </Card>
      <View style={styles.menu}>
        <ActionMenu
          actions={Object.values(actions)}
          label={t('lists.actionsFor', {name: list.name})}
        />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  head: {paddingRight: 28},
  menu: {position: 'absolute', top: 14, right: 2},
});
