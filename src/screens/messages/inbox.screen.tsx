import {Screen} from '../../components/Screen';

export const InboxScreen = () => <Screen title="Inbox" />;
