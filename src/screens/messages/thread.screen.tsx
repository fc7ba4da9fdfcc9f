import {Screen} from '../../components/Screen';

export const ThreadScreen = () => <Screen title="Thread" />;
