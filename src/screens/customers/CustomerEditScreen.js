export const CustomerEditScreen = () => null;
