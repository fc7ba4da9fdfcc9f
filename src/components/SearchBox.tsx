import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {BareInput, type BareInputProps} from './BareInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './layout';

const MAX_SEARCH_LENGTH = 120;

interface Props extends Omit<BareInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({label, onChange, ...input}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.box}>
      <Icon name="search" color="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        {...input}
        onChangeText={onChange}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      paddingLeft: 14,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    input: {paddingHorizontal: 10},
  }),
);
