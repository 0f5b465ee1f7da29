import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createPhone } from '../../../test/createPhone';
import { renderWithContainer } from '../../../test/renderWithContainer';
import { buildErrorReply } from '../../../test/servers/createHttpServer';
import { useContainer } from '../../hooks/useContainer';
import { Button } from '../Button';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';
import { useSubmit } from './useSubmit';
import { useZodForm } from './useZodForm';

const schema = z.object({ displayName: z.string().min(2).max(4) });

function NameForm() {
  const form = useZodForm(schema, { displayName: '' });
  const { submit, error } = useSubmit(form, useContainer().account.updateUser);
  return (
    <FormScreen title={error ?? 'Form'} footer={<Button label="Save" onPress={submit} />}>
      <TextField control={form.control} name="displayName" label="Name" maxLength={4} />
    </FormScreen>
  );
}

function renderForm(name: string) {
  const phone = createPhone();
  renderWithContainer(<NameForm />, phone.buildContainer());
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return phone;
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it.each([
  ['', 'Please fill this in.'],
  ['A', 'Use at least 2 characters.'],
  ['Annika', 'Use at most 4 characters.'],
])('explains why "%s" is invalid', async (name, expected) => {
  renderForm(name);

  pressSave();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('counts an emoji as one character', () => {
  renderForm('A😀');

  expect(screen.getByText('2 / 4')).toBeOnTheScreen();
});

it("shows the server's message for a field", async () => {
  const { server } = renderForm('Anna');
  server.on('PATCH /me', buildErrorReply(422, 'invalid', 'Invalid.', { displayName: 'Taken.' }));

  pressSave();

  expect(await screen.findByText('Taken.')).toBeOnTheScreen();
});

it('keeps the text when the server is unreachable', async () => {
  renderForm('Anna').server.setReachable(false);

  pressSave();

  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
});

it('saves once on a double tap', async () => {
  const { server } = renderForm('Anna');

  act(() => {
    pressSave();
    pressSave();
  });

  await screen.findByText('Not found.');
  expect(server.getRequests('PATCH /me')).toHaveLength(1);
});
