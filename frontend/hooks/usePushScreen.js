import { useNavigation } from '@react-navigation/native';

/** Returns a `navigation.push` that ignores the second tap of a double tap. */
export const usePushScreen = () => {
  const navigation = useNavigation();
  return (name, params) => {
    if (navigation.isFocused()) {
      navigation.push(name, params);
    }
  };
};
