import type {Point} from '../../../../models/geo/point';
import type {Business} from '../../../../models/suppliers/business';
import {TextField} from '../../../components/TextField';
import {useAccount} from '../../../context/accountContext';
import type {Form} from '../../../hooks/useForm';

export type TypedBusiness = Omit<Business, 'position' | 'category'> & {
  position: Point | null;
  category: Business['category'] | '';
};

export function LocationFields({form}: {form: Form<TypedBusiness>}) {
  const {lat, lng} = useAccount().city;
  return (
    <TextField
      {...form.field('address')}
      label="Address"
      onChange={address => form.set({address, position: {lat, lng}})}
    />
  );
}
