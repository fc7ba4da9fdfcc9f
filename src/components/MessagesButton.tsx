export const MessagesButton = () => null;
