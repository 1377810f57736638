export const ChatWatcher = () => null;
