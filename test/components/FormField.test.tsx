import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { FIRST_QUESTION, renderQuestions, SECOND_QUESTION, submitQuestions } from '../support/gateFlow';
import { expectNoText, expectText } from '../support/queries';
import { typeText } from '../support/userActions';

const SHORT_SECOND_ANSWER = { answer1: 'Two pages', answer2: 'No' };
const TOO_SHORT_MESSAGE = 'Add a few more words, just for yourself.';

/** The labels of the inputs whose `focus` method was called. */
function listFocusedLabels() {
    return jest.mocked(TextInput.prototype.focus).mock.contexts.map(input => input.props.accessibilityLabel);
}

test('the counter of a focused field counts code points after trimming', async () => {
    await renderQuestions();
    fireEvent(screen.getByLabelText(FIRST_QUESTION), 'focus');
    await typeText(FIRST_QUESTION, ' Read 📚 ');
    expectText('6 / 300');
});

test('a text that is too long is reported before the submit', async () => {
    await renderQuestions();
    await typeText(FIRST_QUESTION, 'a'.repeat(301));
    expectText('Keep it to 300 characters or fewer.');
});

test('the return key focuses the next field', async () => {
    await renderQuestions();
    fireEvent(screen.getByLabelText(FIRST_QUESTION), 'submitEditing');
    expect(listFocusedLabels()).toEqual([SECOND_QUESTION]);
});

test('a submit focuses the invalid field', async () => {
    await renderQuestions();
    await submitQuestions(SHORT_SECOND_ANSWER);
    expect(listFocusedLabels()).toEqual([SECOND_QUESTION]);
});

test('screen readers get the message as an announcement and as the hint', async () => {
    await renderQuestions();
    await submitQuestions(SHORT_SECOND_ANSWER);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(TOO_SHORT_MESSAGE);
    expect(screen.getByLabelText(SECOND_QUESTION)).toHaveProp('accessibilityHint', TOO_SHORT_MESSAGE);
});

test('the message disappears once the text is valid', async () => {
    await renderQuestions();
    await submitQuestions(SHORT_SECOND_ANSWER);
    await typeText(SECOND_QUESTION, 'No, it will not');
    expectNoText(TOO_SHORT_MESSAGE);
});
