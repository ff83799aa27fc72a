import Toast from 'react-native-toast-message';

export const showToast = (text) =>
  Toast.show({ type: 'success', text1: text, visibilityTime: 3000 });

export const showErrorToast = (text) =>
  Toast.show({ type: 'error', text1: text, visibilityTime: 6000 });
