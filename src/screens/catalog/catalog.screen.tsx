import {Screen} from '../../components/Screen';

export const CatalogScreen = () => <Screen title="Catalog" />;
