import {Screen} from '../../components/Screen';

export const ListsScreen = () => <Screen title="Lists" />;
