import './setReactNativeVersion';
import { startWideLayout } from './panel/WideLayout';
import { startPhone } from './phone/startPhone';

const rootElement = document.getElementById('root')!;
const wideLayoutQuery = window.matchMedia('(min-width: 820px)');
const { search, pathname } = window.location;

// A scenario is seeded once, so that a reload restarts the app with its records.
window.history.replaceState(null, '', pathname);
wideLayoutQuery.addEventListener('change', () => window.location.reload());

if (wideLayoutQuery.matches) {
    // The wide layout loads this same page in an iframe of phone width.
    startWideLayout(rootElement, pathname + search);
} else {
    startPhone(rootElement, new URLSearchParams(search)).catch(error => {
        document.getElementById('startup-message')!.textContent = String(error);
        throw error;
    });
}
