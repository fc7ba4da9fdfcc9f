import {Screen} from '../../components/Screen';

export const OrderAgainScreen = () => <Screen title="OrderAgain" />;
