import {StyleSheet} from 'react-native';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {GUTTER} from '../../../theme/theme';
import {UnsentCount} from './UnsentCount';

/** Always one line, so that rows don't move under a thumb when the count appears. */
export const StatusLine = ({text}: {text: string}) => (
  <Row style={styles.line}>
    <Txt kind="caption" color="muted" numberOfLines={1} grow>
      {text}
    </Txt>
    <UnsentCount />
  </Row>
);

const styles = StyleSheet.create({
  line: {minHeight: 36, paddingHorizontal: GUTTER},
});
