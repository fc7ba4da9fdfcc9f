import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RequestDraft} from '../../../../models/requests/draft';
import {Column, Row} from '../../../components/layout';
import {RateNote} from '../../../components/RateNote';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

/** The total in the buyer's currency and the original, with the rate between. */
export function RequestTotal({request}: {request: RequestDraft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {currency, localCurrency, totalLocal, conversion} = request;
  const original = format.money(request.totalOriginal, currency);
  const local =
    totalLocal !== null && currency !== localCurrency
      ? format.money(totalLocal, localCurrency)
      : null;
  return (
    <Column gap={6}>
      <Row spread top>
        <Txt kind="heading" style={styles.label}>
          {t('requests.total')}
        </Txt>
        <Column gap={0} grow>
          <Txt kind="figure" color="primary" align="right">
            {local ?? original}
          </Txt>
          {local && (
            <Txt kind="caption" color="muted" align="right">
              {original}
            </Txt>
          )}
        </Column>
      </Row>
      <RateNote conversion={conversion} from={currency} to={localCurrency} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: 4},
});
