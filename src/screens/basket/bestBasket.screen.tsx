import {Screen} from '../../components/Screen';

export const BestBasketScreen = () => <Screen title="BestBasket" />;
