import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton, selectOption } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Projects');
  await pressButton('Start a project');
  await fillFields({ Name: 'Ember Hat' });
});

function getSavedProjects() {
  return services.repository.loadDatabase().projects;
}

async function pickDate(fieldName, date) {
  services.datePicker.openDialog.mockImplementationOnce((_value, onChange) =>
    onChange(new Date(`${date}T12:00`)),
  );
  await pressButton(fieldName);
}

test('a new project is active and cast on today', async () => {
  await pressButton('Save');

  expect(getSavedProjects()).toMatchObject([
    { name: 'Ember Hat', status: 'active', startDate: '2027-01-08' },
  ]);
});

test('a new project opens with one counter', async () => {
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Add 1 to Rows' })).toBeVisible();
});

test('a new planned project has no start date', async () => {
  await selectOption('Planned');
  await pressButton('Save');

  expect(getSavedProjects()).toMatchObject([{ status: 'planned', startDate: null }]);
});

test('a picked start date survives a status change', async () => {
  await pickDate(/^Start date/, '2027-02-01');

  await selectOption('Planned');

  expect(screen.getByText('Feb 1, 2027')).toBeVisible();
});

test('the start date can be cleared', async () => {
  await pressButton('Clear Start date');
  await pressButton('Save');

  expect(getSavedProjects()).toMatchObject([{ startDate: null }]);
});

test('a finish before the start is refused', async () => {
  await pickDate(/^Finish date/, '2027-01-07');
  await pressButton('Save');

  expect(screen.getByText('The finish date must be on or after the start date.')).toBeVisible();
  expect(getSavedProjects()).toEqual([]);
});

test('the needle field shows its US size', async () => {
  await fillFields({ 'Needle size': '3,75' });

  expect(screen.getByText('US 5')).toBeVisible();
});

test('a name over the limit gets a message that names the limit', async () => {
  await fillFields({ Name: 'x'.repeat(101) });
  await pressButton('Save');

  expect(screen.getByText('Use 100 characters or fewer.')).toBeVisible();
});

test('a failed write keeps the edit and shows an error', async () => {
  services.repository.isFailing = true;

  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ember Hat');
});

test('Keep editing returns to the edited form', async () => {
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ember Hat');
});

test('Discard leaves without saving', async () => {
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Nothing on the needles')).toBeVisible();
});
