export const authScreens = { Welcome: () => null, SignIn: () => null };
export const legalScreens = {};
export const ConsentGate = ({ children }) => children;
