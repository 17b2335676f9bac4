import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../test/renderScreen';
import { CodeField } from './CodeField';

function ControlledCodeField({ onComplete }) {
  const [code, setCode] = useState('');
  return (
    <CodeField
      label="Code"
      value={code}
      onChangeText={setCode}
      onComplete={onComplete}
    />
  );
}

it('extracts the digits of a pasted code', async () => {
  const onComplete = jest.fn();
  await renderScreen(<ControlledCodeField onComplete={onComplete} />);

  await userEvent.paste(screen.getByLabelText('Code'), 'Code: 123 456\n');

  expect(onComplete).toHaveBeenCalledWith('123456');
});

it('completes once when a seventh digit is typed', async () => {
  const onComplete = jest.fn();
  await renderScreen(<ControlledCodeField onComplete={onComplete} />);

  await userEvent.type(screen.getByLabelText('Code'), '1234567');

  expect(onComplete.mock.calls).toEqual([['123456']]);
});
