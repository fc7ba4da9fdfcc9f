import {Txt} from '../../../components/Txt';

interface Props {
  label?: string;
  from: string;
  to: string;
}

export const Change = ({label, from, to}: Props) => (
  <Txt kind="caption" color="muted" numberOfLines={6}>
    {label ? `${label}: ${from} → ` : `${from} → `}
    <Txt kind="name" color="primary">
      {to}
    </Txt>
  </Txt>
);
