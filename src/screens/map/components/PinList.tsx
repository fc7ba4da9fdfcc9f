import type {NearbyPin} from '../../../../models/map/tiles';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {PinFacts} from './PinFacts';

interface Props {
  pins: NearbyPin[];
  onOpen(pin: NearbyPin): void;
}

export const PinList = ({pins, onOpen}: Props) => (
  <CardList
    data={pins}
    renderItem={({item}) => (
      <Card onPress={() => onOpen(item)}>
        <PinFacts pin={item} />
      </Card>
    )}
  />
);
