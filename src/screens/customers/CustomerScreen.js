export const CustomerScreen = () => null;
