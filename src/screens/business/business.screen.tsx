import {Screen} from '../../components/Screen';

export const BusinessScreen = () => <Screen title="Business" />;
