declare module 'react-native-check-box' {
  export default function CheckBox(props: {
    isChecked: boolean;
    onClick: () => void;
    disabled?: boolean;
    checkedImage?: import('react').ReactElement;
    unCheckedImage?: import('react').ReactElement;
  }): import('react').ReactNode;
}
