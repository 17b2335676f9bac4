import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

describe('WebView', () => {
  it('loads the URL without keeping cookies', async () => {
    await render(<WebView url="https://bank.test/3ds" title="Payment" />);

    expect(screen.getByLabelText('Payment').props).toMatchObject({
      source: { uri: 'https://bank.test/3ds' },
      incognito: true,
    });
  });

  it.each(['error', 'httpError'])('reports the %s event', async eventName => {
    const onError = jest.fn();
    await render(
      <WebView url="https://bank.test/3ds" title="Payment" onError={onError} />,
    );

    await fireEvent(screen.getByLabelText('Payment'), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
