import {Screen} from '../../components/Screen';

export const ExportScreen = () => <Screen title="Export" />;
