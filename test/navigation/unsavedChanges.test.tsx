import { screen } from '@testing-library/react-native';
import { APP_SELECTIONS } from '../../dev/scenarios/definitions';
import { pressAndroidBack } from '../support/deviceEvents';
import { expectScreen, expectText } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { confirmPicker, pressButton, selectRadio, typeText } from '../support/userActions';

const QUESTION = 'Discard your changes?';

async function renderChangedGoal() {
    await renderSeededApp();
    await pressButton('Goal');
    await typeText('Goal', 'Run a marathon');
}

async function changeDeadline() {
    await pressButton(/^Deadline/);
    await confirmPicker('2027-03-01T12:00');
}

async function changeSelection({ shield }) {
    shield.state.pickerResult = APP_SELECTIONS.one_app;
    await pressButton('Change selection');
}

test.each([
    ['Goal', 'the title', () => typeText('Goal', 'Run a marathon')],
    ['Goal', 'the why', () => typeText('Why it matters', 'For my family')],
    ['Goal', 'the deadline', changeDeadline],
    ['Apps', 'the selection', changeSelection],
    ['Limits', 'the limit', () => pressButton('Fewer opens')],
    ['Limits', 'the unlock length', () => selectRadio('5 minutes')],
])('Back on %s asks after a change of %s', async (screenName, _fieldName, changeField) => {
    const services = await renderSeededApp();
    await pressButton(screenName);
    await changeField(services);
    await pressButton('Back');
    expectText(QUESTION);
});

test('Android Back asks too', async () => {
    await renderChangedGoal();
    await pressAndroidBack();
    expectText(QUESTION);
});

test('"Keep editing" keeps the typed text', async () => {
    await renderChangedGoal();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Run a marathon');
});

test('Back asks again after "Keep editing"', async () => {
    await renderChangedGoal();
    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton('Back');
    expectText(QUESTION);
});

test('Discard leaves without saving', async () => {
    await renderChangedGoal();
    await pressButton('Back');
    await pressButton('Discard');
    expectScreen('Home');
    expectText('Finish thesis');
});

test('Back does not ask after the change was undone', async () => {
    await renderChangedGoal();
    await typeText('Goal', 'Finish thesis');
    await pressButton('Back');
    expectScreen('Home');
});
