import {Screen} from '../../components/Screen';

export const ProductEditorScreen = () => <Screen title="ProductEditor" />;
