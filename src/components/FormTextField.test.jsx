import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

const schema = z.object({
  password: z.string().min(1, 'errors:apiErrors.required'),
});

function PasswordForm({ onSubmit = jest.fn() }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
      />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

it('submits the typed value', async () => {
  const onSubmit = jest.fn();
  await renderScreen(<PasswordForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ password: 'secret' });
});

it('translates the message of a validation error', async () => {
  await renderScreen(<PasswordForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Please fill this in.',
  );
});

it('reveals a password on request', async () => {
  await renderScreen(<PasswordForm />);

  await userEvent.press(
    screen.getByRole('button', { name: 'Show characters' }),
  );

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
