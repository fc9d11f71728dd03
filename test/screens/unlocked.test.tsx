import { screen } from '@testing-library/react-native';
import { PLATFORM_CAPABILITIES } from '../../dev/scenarios/platforms';
import { advanceMinutes, advanceMs, tapShield } from '../support/deviceEvents';
import { shiftWallClock } from '../support/deviceTime';
import { expectNoText, expectScreen, expectText } from '../support/queries';
import { renderSeededApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const UNLOCK_ACTIVE = { dayStats: [{ opens: 1 }], unlocks: [{ minutes: 10 }] };

async function renderUnlocked(platform = 'android') {
    const services = await renderSeededApp(UNLOCK_ACTIVE);
    services.shield.state.capabilities = PLATFORM_CAPABILITIES[platform];
    await tapShield(services);
    return services;
}

/** The elements outside `countdowns` that a clock tick gives new props, which means that their owner re-rendered. */
async function listElementsUpdatedByTick(services, countdowns) {
    const countdownElements = new Set(countdowns.flatMap(countdown => countdown.findAll(() => true)));
    const otherElements = screen.UNSAFE_root.findAll(element => !countdownElements.has(element));
    const previousProps = otherElements.map(element => element.props);
    await advanceMs(services, 1000);
    return otherElements
        .filter((element, index) => element.props !== previousProps[index])
        .map(({ type }) => type.displayName ?? type.name ?? type);
}

/** The outermost component that renders nothing but `element`. */
function getWrapperComponent(element) {
    const { parent } = element;
    return typeof parent.type === 'string' || parent.children.length > 1 ? element : getWrapperComponent(parent);
}

function getHomeCountdown() {
    return getWrapperComponent(screen.getByText(/^\d+:\d\d until apps lock/, { includeHiddenElements: true }));
}

describe('Unlocked screen', () => {
    test('shows the re-lock time', async () => {
        await renderUnlocked();
        expectText(/locks again on its own at 12:10 PM/);
    });

    test('gives screen readers the remaining minutes', async () => {
        await advanceMinutes(await renderUnlocked(), 9);
        expect(screen.getByRole('timer')).toHaveAccessibleName('1 minute remaining');
    });

    test('a clock tick re-renders only its countdown and that of Home below it', async () => {
        const services = await renderUnlocked();
        const countdowns = [getWrapperComponent(screen.getByRole('timer')), getHomeCountdown()];
        expect(await listElementsUpdatedByTick(services, countdowns)).toEqual([]);
        expectText('9:59');
    });

    test('setting the clock back does not extend the countdown', async () => {
        const services = await renderUnlocked();
        shiftWallClock(services, -5);
        await advanceMs(services, 1000);
        expectText('9:59');
    });

    test('says that the apps are locked when the time ends', async () => {
        await advanceMinutes(await renderUnlocked(), 10);
        expectText('Your apps are locked again.');
    });

    test('Done leads to Home', async () => {
        await advanceMinutes(await renderUnlocked(), 10);
        await pressButton('Done');
        expectScreen('Home');
    });

    test('on Android, "Return to the app" opens the requested app', async () => {
        const { shield } = await renderUnlocked('android');
        await pressButton('Return to the app');
        expect(shield.calls).toContain('openRequestedApp');
    });

    test('on Android, an instruction replaces the button when openRequestedApp resolves false', async () => {
        const { shield } = await renderUnlocked('android');
        jest.spyOn(shield, 'openRequestedApp').mockResolvedValue(false);
        await pressButton('Return to the app');
        expectText(/Open it from your home screen/);
    });

    test('on iOS, an instruction replaces the button', async () => {
        await renderUnlocked('ios');
        expectText(/Open it from your home screen/);
        expectNoText('Return to the app');
    });
});

describe('Home during an unlock', () => {
    test('a clock tick re-renders only the countdown', async () => {
        const services = await renderSeededApp(UNLOCK_ACTIVE);
        expect(await listElementsUpdatedByTick(services, [getHomeCountdown()])).toEqual([]);
        expectText('9:59 until apps lock');
    });

    test('removes the countdown when the time ends', async () => {
        await advanceMinutes(await renderSeededApp(UNLOCK_ACTIVE), 10);
        expectNoText(/until apps lock/);
        expectText('6 apps blocked');
    });
});

describe.each([
    ['Home', () => renderSeededApp(UNLOCK_ACTIVE)],
    ['the Unlocked screen', () => renderUnlocked()],
])('"Lock now" on %s', (_screenName, renderScreen) => {
    test('restores the shield', async () => {
        const { shield } = await renderScreen();
        await pressButton('Lock now');
        expect(shield.isShielding()).toBe(true);
    });

    test('refunds nothing', async () => {
        await renderScreen();
        await pressButton('Lock now');
        expectText(/^2 opens left/);
    });

    test('shows the failure when endUnlock rejects', async () => {
        const { shield } = await renderScreen();
        shield.state.errorCodes.endUnlock = 'unavailable';
        await pressButton('Lock now');
        expectText('Your phone didn’t respond. Try again.');
    });
});
