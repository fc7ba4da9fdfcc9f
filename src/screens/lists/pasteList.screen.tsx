import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_LIST_ITEMS} from '../../../models/lists/list';
import {MAX_PASTED_CHARACTERS} from '../../../models/lists/paste';
import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {Txt} from '../../components/Txt';
import {useFormat} from '../../context/localeContext';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {PastedRow} from './components/PastedRow';
import {MAX_KEPT_CHARACTERS, usePastedList} from './usePastedList';

export function PasteListScreen({route}: ScreenProps<'PasteList'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {form, lines, isChosen, choose} = usePastedList(route.params.listId);
  const count = lines.filter(isChosen).length;
  const tooMuch = t('lists.paste.tooMuch', {
    lines: MAX_LIST_ITEMS,
    characters: format.number(MAX_PASTED_CHARACTERS),
  });
  return (
    <Screen
      title={t('lists.paste.title')}
      footer={
        <>
          {!!form.failure && <Notice tone="danger" text={form.failure} />}
          <Button
            label={
              count > 0 ? t('lists.paste.add', {count}) : t('lists.addTo.title')
            }
            disabled={count === 0}
            onPress={form.submit}
          />
        </>
      }>
      <CardList
        data={lines}
        renderItem={({item}) => (
          <PastedRow
            line={item}
            chosen={isChosen(item)}
            onChoose={chosen => choose(item, chosen)}
          />
        )}
        ListHeaderComponent={
          <Column gap={16} style={styles.head}>
            <TextField
              {...form.field('text')}
              label={t('lists.paste.label')}
              hint={t('lists.paste.hint')}
              error={form.valid ? undefined : tooMuch}
              placeholder={t('lists.paste.example').replace(/; /g, '\n')}
              multiline
              maxLength={MAX_KEPT_CHARACTERS}
              autoFocus={!form.unsaved}
              autoCorrect={false}
              style={styles.text}
            />
            {lines.length > 0 && (
              <Txt kind="label" color="muted" role="heading">
                {t('lists.paste.preview')}
              </Txt>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: {paddingVertical: 8},
  text: {height: 148},
});
