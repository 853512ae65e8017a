import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export function PagesView({ html }: { html: string }): ReactElement {
  return (
    <WebView
      accessibilityLabel="PDF preview"
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // Android would apply the system's font scale to text that is laid out at fixed positions.
      textZoom={100}
      dataDetectorTypes={['none']}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { backgroundColor: 'transparent' } });
