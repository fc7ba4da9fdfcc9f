import {Screen} from '../../components/Screen';

export const CompareScreen = () => <Screen title="Compare" />;
