import {Screen} from '../../components/Screen';

export const BusinessSetupScreen = () => <Screen title="BusinessSetup" />;
