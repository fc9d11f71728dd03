import { fireEvent, screen } from '@testing-library/react-native';
import React from 'react';
import { DeviceDateTimePicker } from '../../src/native/DeviceDateTimePicker';
import { createSeededServices } from '../support/createFakeServices';
import { advanceMinutes, tapShield } from '../support/deviceEvents';
import { dispatchEvent } from '../support/nativeCallQueue';
import { expectText, querySheet } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const mockAndroidDialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'SystemPicker',
    get DateTimePickerAndroid() {
        return mockAndroidDialog;
    },
}));

const PICKED_DATE = new Date('2027-03-01T12:00');

async function renderDeadlinePicker(DateTimePicker) {
    const services = await renderApp({ ...(await createSeededServices()), DateTimePicker });
    await pressButton('Goal');
    await pressButton(/^Deadline/);
    return services;
}

function expectDeadlineOptions({ mode, value, minimumDate }) {
    expect([mode, value.toDateString(), minimumDate.toDateString()]).toEqual([
        'date',
        'Mon Feb 08 2027',
        'Sat Jan 09 2027',
    ]);
}

describe('on iOS', () => {
    const getSystemPicker = () => screen.UNSAFE_getByType('SystemPicker');
    const selectValue = date => fireEvent(getSystemPicker(), 'valueChange', {}, date);

    test('passes mode, value and minimumDate to the system picker', async () => {
        await renderDeadlinePicker(DeviceDateTimePicker);
        expectDeadlineOptions(getSystemPicker().props);
    });

    test('Done confirms the selected value and closes the sheet', async () => {
        await renderDeadlinePicker(DeviceDateTimePicker);
        selectValue(PICKED_DATE);
        await pressButton('Done');
        expectText('March 1, 2027');
        expect(querySheet()).not.toBeOnTheScreen();
    });

    test('a dismissed selection is gone when the sheet opens again', async () => {
        await renderDeadlinePicker(DeviceDateTimePicker);
        selectValue(PICKED_DATE);
        await pressButton('Dismiss');
        await pressButton(/^Deadline/);
        expectDeadlineOptions(getSystemPicker().props);
    });

    // iOS refuses to present a second modal from the view controller that presents the first.
    test('a shield request with unsaved changes opens no second sheet', async () => {
        const services = await renderApp({ ...(await createSeededServices()), DateTimePicker: DeviceDateTimePicker });
        await pressButton('Goal');
        await typeText('Goal', 'Run a marathon');
        await pressButton(/^Deadline/);
        await tapShield(services);
        expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(1);
    });
});

describe('on Android', () => {
    const getDialogOptions = () => mockAndroidDialog.open.mock.lastCall[0];
    let AndroidPicker;

    // The module reads `Platform.OS` once, at import. Its second copy has to use the renderer's instance of React.
    beforeAll(() => {
        jest.isolateModules(() => {
            jest.doMock('react', () => React);
            jest.replaceProperty(require('react-native').Platform, 'OS', 'android');
            AndroidPicker = require('../../src/native/DeviceDateTimePicker').DeviceDateTimePicker;
        });
    });

    test('passes mode, value and minimumDate to the dialog', async () => {
        await renderDeadlinePicker(AndroidPicker);
        expectDeadlineOptions(getDialogOptions());
    });

    test('confirms the value that the dialog returns', async () => {
        await renderDeadlinePicker(AndroidPicker);
        await dispatchEvent(() => getDialogOptions().onValueChange({}, PICKED_DATE));
        expectText('March 1, 2027');
    });

    test('opens again after a dismissal', async () => {
        await renderDeadlinePicker(AndroidPicker);
        await dispatchEvent(() => getDialogOptions().onDismiss());
        await pressButton(/^Deadline/);
        expect(mockAndroidDialog.open).toHaveBeenCalledTimes(2);
    });

    test('the re-render at midnight does not reopen the dialog', async () => {
        await advanceMinutes(await renderDeadlinePicker(AndroidPicker), 12 * 60);
        expect(mockAndroidDialog.open).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog when a shield request replaces its screen', async () => {
        await tapShield(await renderDeadlinePicker(AndroidPicker));
        expect(mockAndroidDialog.dismiss).toHaveBeenCalledWith('date');
    });
});
