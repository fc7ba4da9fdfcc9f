import {Screen} from '../../components/Screen';

export const ProductDetailScreen = () => <Screen title="ProductDetail" />;
