import {Screen} from '../../components/Screen';

export const ListDetailScreen = () => <Screen title="ListDetail" />;
