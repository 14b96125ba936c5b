import Toast from 'react-native-simple-toast';

export const toast = {
  showToast: (message) => Toast.show(message, Toast.LONG),
};
