import {Screen} from '../../components/Screen';

export const PlansScreen = () => <Screen title="Plans" />;
