export const encryptionScreens = {};
export const EncryptionGate = ({ children }) => children;
