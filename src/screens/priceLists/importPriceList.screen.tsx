import {Screen} from '../../components/Screen';

export const ImportPriceListScreen = () => <Screen title="ImportPriceList" />;
