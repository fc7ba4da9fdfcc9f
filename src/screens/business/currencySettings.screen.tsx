import {Screen} from '../../components/Screen';

export const CurrencySettingsScreen = () => <Screen title="CurrencySettings" />;
