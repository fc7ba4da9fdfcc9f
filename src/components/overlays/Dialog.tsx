import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {themedStyles} from '../../context/lookContext';
import {Button} from '../Button';
import {Column} from '../layout';
import {Txt} from '../Txt';
import {DialogLayer} from './DialogLayer';
import type {Question} from './overlayContext';

interface Props {
  question: Question;
  onAnswer(confirmed: boolean): void;
}

export function Dialog({question, onAnswer}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const decline = () => onAnswer(false);

  useEffect(() => {
    // The keyboard would hide the answers.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(question.title);
  }, [question.title]);

  return (
    <DialogLayer label={question.title} onDismiss={decline}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}>
        <Column style={styles.dialog}>
          <Txt kind="title" role="heading">
            {question.title}
          </Txt>
          <Txt color="muted">{question.body}</Txt>
          <Column gap={4}>
            <Button
              label={question.confirm}
              tone={question.danger ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={question.cancel ?? t('common.cancel')}
              look="plain"
              onPress={decline}
            />
          </Column>
        </Column>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    centre: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 20,
      paddingVertical: 56,
    },
    dialog: {
      width: '100%',
      maxWidth: 380,
      padding: 24,
      paddingBottom: 12,
      borderRadius: 24,
      backgroundColor: colors.card,
    },
  }),
);
