import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayload } from '../support/builders';
import { launchApp, pressButton } from '../support/renderApp';
import { openNewestReport, renderReport } from '../support/renderReport';

const renderEditor = async () => {
  const services = await renderReport(buildPayload({ note: 'Clears' }));
  await pressButton('Edit note: Clears');
  return services;
};

const getInput = () => screen.getByLabelText('Note');
const typeNote = (text) => fireEvent.changeText(getInput(), text);
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

const expectReportNote = (note) =>
  expect(screen.getByRole('button', { name: `Edit note: ${note}` })).toBeOnTheScreen();

describe('the note editor', () => {
  test('saves the note, which the report shows at once and after a relaunch', async () => {
    const services = await renderEditor();

    typeNote('  Looser grip\n');
    await pressButton('Save');
    expectReportNote('Looser grip');

    screen.unmount();
    await launchApp(services);
    await openNewestReport();
    expectReportNote('Looser grip');
  });

  test('removes the note when it is saved empty', async () => {
    await renderEditor();

    typeNote('');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });

  test('counts an emoji as one character and saves 200 of them', async () => {
    await renderEditor();

    typeNote('🏸'.repeat(200));
    expect(screen.getByText('200/200')).toBeOnTheScreen();
    await pressButton('Save');

    expectReportNote('🏸'.repeat(200));
  });

  test('keeps a text of 201 characters but does not save it', async () => {
    await renderEditor();

    typeNote('a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('1 character too many');
    expect(getSaveButton()).toBeDisabled();
  });

  test('keeps the text when the save fails, and saves it on the next attempt', async () => {
    const { keyValueStore } = await renderEditor();
    keyValueStore.failWrites();
    typeNote('Looser grip');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(getInput()).toHaveDisplayValue('Looser grip');

    keyValueStore.clearFailures();
    await pressButton('Save');

    expectReportNote('Looser grip');
  });

  test('leaves without a question when nothing changed', async () => {
    await renderEditor();

    await pressButton('Back');

    expectReportNote('Clears');
  });

  test('keeps the text after Back and Keep editing', async () => {
    await renderEditor();
    typeNote('Looser grip');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getInput()).toHaveDisplayValue('Looser grip');
  });

  test('restores the note after Back and Discard', async () => {
    await renderEditor();
    typeNote('Looser grip');

    await pressButton('Back');
    await pressButton('Discard');

    expectReportNote('Clears');
  });
});
