import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {selectUnsentCount} from '../../../features/lists/listViews';
import {useDebounced} from '../../../hooks/useDebounced';
import {useAppSelector} from '../../../store';

/** It waits a moment, so an edit that goes straight through doesn't make it blink. */
export function UnsentCount() {
  const {t} = useTranslation();
  const count = useAppSelector(selectUnsentCount);
  const lingers = useDebounced(count > 0);
  return (
    count > 0 &&
    lingers && (
      <Row gap={4}>
        <Icon name="cloud-upload-outline" size={15} color="muted" />
        <Txt kind="caption" color="muted">
          {t('lists.unsent', {count})}
        </Txt>
      </Row>
    )
  );
}
