import {Screen} from '../../components/Screen';

export const RequestsScreen = () => <Screen title="Requests" />;
