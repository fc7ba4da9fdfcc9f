import {Screen} from '../../components/Screen';

export const StorefrontScreen = () => <Screen title="Storefront" />;
