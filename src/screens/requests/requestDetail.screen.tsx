import {Screen} from '../../components/Screen';

export const RequestDetailScreen = () => <Screen title="RequestDetail" />;
