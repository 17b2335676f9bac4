import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

describe('PdfView', () => {
  it('passes the local file, uncached, and the error handler', async () => {
    const onError = jest.fn();

    await render(<PdfView uri="file:///cache/preview.pdf" onError={onError} />);

    const [props] = Pdf.mock.lastCall;
    expect([props.source, props.onError]).toEqual([
      { uri: 'file:///cache/preview.pdf' },
      onError,
    ]);
  });
});
