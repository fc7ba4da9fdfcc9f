import {Screen} from '../../components/Screen';

export const ListReviewScreen = () => <Screen title="ListReview" />;
