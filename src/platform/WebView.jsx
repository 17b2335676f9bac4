import { WebView as NativeWebView } from 'react-native-webview';

/**
 * Shows a web page, without keeping its cookies or cache.
 *
 * @param {object} props
 * @param {string} props.url
 * @param {string} props.title Accessibility label.
 * @param {() => void} [props.onLoad] Called each time a page has loaded.
 * @param {() => void} [props.onError] Called on a network error or an HTTP error status.
 */
export function WebView({ url, title, onLoad, onError, style }) {
  return (
    <NativeWebView
      aria-label={title}
      source={{ uri: url }}
      incognito
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
      onHttpError={() => onError?.()}
      style={style}
    />
  );
}
