import {useTranslation} from 'react-i18next';
import {threadIdOf, type Pair} from '../../../../models/messages/message';
import {
  complaintSchema,
  REPORT_CAUSES,
} from '../../../../models/messages/report';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/layout';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {SendButton} from '../../../components/SendButton';
import {Section} from '../../../components/Settings';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {Toggle} from '../../../components/Toggle';
import {Txt} from '../../../components/Txt';
import {useReportAccountMutation} from '../../../features/messages/messagesApi';
import {useForm} from '../../../hooks/useForm';
import {useRetryId} from '../../../hooks/useRetryId';

interface Props {
  pair: Pair;
  name: string;
  isBlocked: boolean;
  onClose(): void;
}

export function ReportSheet({pair, name, isBlocked, onClose}: Props) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const [report] = useReportAccountMutation();
  const draftKey = `report/${threadIdOf(pair)}`;
  const retry = useRetryId(draftKey);
  const form = useForm({
    schema: complaintSchema,
    initial: {cause: '', note: '', alsoBlock: true},
    draftKey,
    async save(complaint) {
      await report({
        ...pair,
        ...complaint,
        id: retry.idFor(complaint),
      }).unwrap();
      retry.settle();
      onClose();
      toast({text: t('messages.report.sent')});
    },
  });
  const cause = form.field('cause');
  return (
    <Sheet
      title={t('messages.report.title', {name})}
      onClose={onClose}
      footer={
        <SendButton
          tone="danger"
          label={t('messages.report.send')}
          {...form.sending}
        />
      }>
      <Section title={t('messages.report.cause')}>
        <Row wrap gap={4}>
          {REPORT_CAUSES.map(choice => (
            <Chip
              key={choice}
              role="radio"
              label={t(`messages.report.causes.${choice}`)}
              chosen={cause.value === choice}
              onPress={() => cause.onChange(choice)}
            />
          ))}
        </Row>
        {!!cause.error && (
          <Txt kind="caption" color="danger" role="alert">
            {cause.error}
          </Txt>
        )}
      </Section>
      <TextField
        {...form.field('note')}
        label={t('messages.report.note')}
        hint={t('messages.report.noteHint')}
        multiline
      />
      {!isBlocked && (
        <Toggle
          {...form.field('alsoBlock')}
          label={t('messages.report.alsoBlock')}
        />
      )}
    </Sheet>
  );
}
