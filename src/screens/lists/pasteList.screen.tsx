import {Screen} from '../../components/Screen';

export const PasteListScreen = () => <Screen title="PasteList" />;
