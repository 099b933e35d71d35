// A browser makes room for the keyboard by itself.
export { View as AboveKeyboard, View as ClearOfKeyboard, ScrollView as Scroll } from 'react-native';

/** @param {{ children: import('react').ReactNode }} props */
export const FooterHeightProvider = ({ children }) => children;
