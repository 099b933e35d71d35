export const CouriersScreen = () => null;
