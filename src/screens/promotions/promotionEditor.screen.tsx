import {Screen} from '../../components/Screen';

export const PromotionEditorScreen = () => <Screen title="PromotionEditor" />;
