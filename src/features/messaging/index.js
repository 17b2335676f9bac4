export const MessagingProvider = ({ children }) => children;
export const useUnreadTotal = () => 0;
