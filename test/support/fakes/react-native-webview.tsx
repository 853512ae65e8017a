import { View } from 'react-native';

export function WebView(props) {
  return <View {...props} />;
}
