import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Place} from '../../../../models/accounts/user';
import {Column} from '../../../components/layout';
import {PlaceOptions} from '../../../components/PlaceOptions';
import {TextField} from '../../../components/TextField';
import {usePlacesQuery} from '../../../features/accounts/accountsApi';

interface Props {
  country: string;
  value: Place | null;
  onChange(place: Place | null): void;
  error?: string;
}

export function CityField({country, value, onChange, error}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const searching = value === null && text.trim() !== '';
  const {data: places} = usePlacesQuery(
    {country, text, near: null},
    {skip: !searching},
  );
  return (
    <Column gap={8}>
      <TextField
        label={t('accounts.city')}
        placeholder={t(
          country ? 'accounts.cityPlaceholder' : 'accounts.cityNeedsCountry',
        )}
        readOnly={!country}
        autoCorrect={false}
        value={value?.name ?? text}
        hint={value?.region}
        error={error}
        onChange={typed => {
          setText(typed);
          onChange(null);
        }}
      />
      {searching && places && (
        <PlaceOptions
          places={places}
          onPick={place => {
            Keyboard.dismiss();
            onChange(place);
          }}
        />
      )}
    </Column>
  );
}
