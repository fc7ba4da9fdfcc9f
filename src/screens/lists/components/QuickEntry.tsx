import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BareInput, type InputHandle} from '../../../components/BareInput';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Tappable} from '../../../components/Tappable';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {themedStyles} from '../../../context/lookContext';
import {MAX_KEPT_CHARACTERS} from '../usePastedList';
import {useQuickEntry} from '../useQuickEntry';

interface Props {
  listId: string;
  currency: string;
  onAdded(): void;
}

/** Adds one item after another, and the keyboard stays up between them. */
export const QuickEntry = memo(function Entry({
  listId,
  currency,
  onAdded,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const nameInput = useRef<InputHandle>(null);
  const {form, add, type, priceLabel} = useQuickEntry(listId, () => {
    nameInput.current?.focus();
    onAdded();
  });
  const name = form.field('label');
  const isWriting = name.value !== '';
  const problem = isWriting && (name.error ?? form.failure);
  const number = {
    grow: true,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    blurOnSubmit: false,
    onSubmitEditing: add,
  } as const;
  return (
    <>
      {isWriting && (
        <Row top>
          <TextField
            {...form.field('quantity')}
            {...number}
            label={t('lists.item.quantity')}
          />
          <TextField
            {...form.field('estPrice')}
            {...number}
            label={priceLabel}
            suffix={currency}
          />
        </Row>
      )}
      <Row gap={0} style={styles.box}>
        <BareInput
          ref={nameInput}
          aria-label={t('lists.quick.label')}
          placeholder={t('lists.quick.placeholder')}
          value={name.value}
          onChangeText={type}
          multiline
          maxLength={MAX_KEPT_CHARACTERS}
          numberOfLines={1}
          submitBehavior="submit"
          enterKeyHint="next"
          onSubmitEditing={add}
          style={styles.input}
        />
        <Tappable
          aria-label={t('lists.quick.add')}
          onPress={() => (isWriting ? add() : nameInput.current?.focus())}
          style={styles.add}>
          <Icon name="add" size={26} color="onFill" />
        </Tappable>
      </Row>
      {!!problem && (
        <Txt kind="caption" color="danger" role="alert">
          {problem}
        </Txt>
      )}
    </>
  );
});

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    box: {
      padding: 2,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    input: {maxHeight: 88, paddingVertical: 11, lineHeight: 22},
    add: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 13,
      backgroundColor: colors.primaryFill,
    },
  }),
);
