import { fireEvent, screen } from '@testing-library/react-native';
import { buildGoal, TODAY } from '../support/builders';
import { advanceMinutes } from '../support/deviceEvents';
import { expectScreen, expectText, getButton } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { confirmPicker, pressButton, typeText } from '../support/userActions';

const PAST_DEADLINE_MESSAGE = 'That date has passed. Choose today or later.';

async function renderGoal(overrides = {}, now?: string) {
    const services = await renderSeededApp(overrides, now);
    await pressButton('Goal');
    return services;
}

test('starts with the stored goal', async () => {
    await renderGoal();
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Finish thesis');
    expect(getButton('Deadline, February 8, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Why it matters')).toHaveDisplayValue(buildGoal().why);
});

test.each([
    ['surrounding and repeated spaces', '  Run   a marathon ', 'Run a marathon'],
    ['80 emoji', '🏔'.repeat(80), '🏔'.repeat(80)],
])('Home shows a saved title with %s', async (_description, title, expectedTitle) => {
    await renderGoal();
    await typeText('Goal', title);
    await pressButton('Save goal');
    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
});

test('saving a why with line breaks and spaces returns to Home', async () => {
    await renderGoal();
    await typeText('Why it matters', ' For my family,\n\nand  for me. ');
    await pressButton('Save goal');
    expectScreen('Home');
});

test.each([
    ['a blank title', 'Goal', '   ', 'Give your goal a name.'],
    ['a title of 81 characters', 'Goal', 'a'.repeat(81), 'Keep it to 80 characters or fewer.'],
    ['a why of 9 characters', 'Why it matters', 'Graduate.', 'Say a little more: at least 10 characters.'],
    ['a why of 301 characters', 'Why it matters', 'a'.repeat(301), 'Keep it to 300 characters or fewer.'],
])('rejects %s and keeps the text', async (_description, label, text, expectedMessage) => {
    await renderGoal();
    await typeText(label, text);
    await pressButton('Save goal');
    expectText(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

test('shows a failed save and keeps the text', async () => {
    const { storage } = await renderGoal();
    await typeText('Goal', 'Run a marathon');
    storage.failNextWrite();
    await pressButton('Save goal');
    expectText('Not saved');
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Run a marathon');
});

describe('deadline', () => {
    test('the picker has today as its minimumDate', async () => {
        await renderGoal();
        await pressButton(/^Deadline/);
        expect(screen.getByTestId('date-time-picker').props.minimumDate.toDateString()).toBe('Sat Jan 09 2027');
    });

    test('accepts today, by the local date of the picked instant', async () => {
        await renderGoal();
        await pressButton(/^Deadline/);
        await confirmPicker('2027-01-09T23:30');
        await pressButton('Save goal');
        expectText('Due today');
    });

    test('cancelling the picker keeps the date', async () => {
        await renderGoal();
        await pressButton(/^Deadline/);
        fireEvent(screen.getByTestId('date-time-picker'), 'cancel');
        expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen();
        expectText('February 8, 2027');
    });

    test('rejects a passed date', async () => {
        await renderGoal({ goal: { deadline: '2027-01-08' } });
        await pressButton('Save goal');
        expectText(PAST_DEADLINE_MESSAGE);
    });

    test('rejects a date that passes at midnight while the screen is visible', async () => {
        await advanceMinutes(await renderGoal({ goal: { deadline: TODAY } }, '2027-01-09T23:59'), 1);
        await pressButton('Save goal');
        expectText(PAST_DEADLINE_MESSAGE);
    });
});
