import {Screen} from '../../components/Screen';

export const PromotionsScreen = () => <Screen title="Promotions" />;
