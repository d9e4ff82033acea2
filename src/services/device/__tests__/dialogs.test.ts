import { createDialogs, type ShowAlert } from '../dialogs';

const REQUEST = { title: 'Delete Box 2?', confirmLabel: 'Delete', isDestructive: true };

function pressButtonWithStyle(style: string): ShowAlert {
  return (_title, _message, buttons) =>
    buttons.find((button) => button.style === style)?.onPress?.();
}

test('confirm resolves to true for the confirm button', async () => {
  expect(await createDialogs(pressButtonWithStyle('destructive')).confirm(REQUEST)).toBe(true);
});

test('confirm resolves to false for the cancel button', async () => {
  expect(await createDialogs(pressButtonWithStyle('cancel')).confirm(REQUEST)).toBe(false);
});

test('choose resolves to undefined when Android dismisses the dialog', async () => {
  const dialogs = createDialogs((_title, _message, _buttons, options) => options.onDismiss?.());

  const choice = await dialogs.choose({ title: 'Keep?', options: [{ value: 1, label: 'Keep' }] });

  expect(choice).toBeUndefined();
});
