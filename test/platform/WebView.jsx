import { View } from 'react-native';

/** Find the page with `getByLabelText(title)`; its props are the adapter's. */
export function createFakeWebView() {
  return function FakeWebView(props) {
    return <View aria-label={props.title} {...props} />;
  };
}
