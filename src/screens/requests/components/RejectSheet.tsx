import {useTranslation} from 'react-i18next';
import {rejectionSchema} from '../../../../models/requests/schemas';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/layout';
import {SendButton} from '../../../components/SendButton';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {useForm} from '../../../hooks/useForm';

const USUAL_REASONS = ['stock', 'far', 'closed'] as const;

interface Props {
  requestId: string;
  onReject(reason: string): Promise<void>;
  onClose(): void;
}

export function RejectSheet({requestId, onReject, onClose}: Props) {
  const {t} = useTranslation();
  const form = useForm({
    schema: rejectionSchema,
    initial: {reason: ''},
    draftKey: `rejection/${requestId}`,
    save: ({reason}) => onReject(reason).then(onClose),
  });
  return (
    <Sheet
      title={t('requests.rejectTitle')}
      onClose={onClose}
      footer={
        <SendButton
          tone="danger"
          label={t('requests.rejectTitle')}
          {...form.sending}
        />
      }>
      <TextField
        {...form.field('reason')}
        label={t('requests.reason')}
        hint={t('requests.reasonHint')}
        multiline
      />
      <Row wrap gap={4}>
        {USUAL_REASONS.map(key => t(`requests.reasons.${key}`)).map(reason => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.set({reason})}
          />
        ))}
      </Row>
    </Sheet>
  );
}
