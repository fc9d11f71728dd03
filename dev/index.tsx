import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Suspense, use, type ReactNode } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createDeviceServices } from '../src/native/createDeviceServices';
import type { Clock, Services } from '../src/services/Services';
import { buildFakeBillingState, FakeBilling } from './FakeBilling';
import { DEVELOPMENT_PORTS } from './ports';

const BILLING_STATE_KEY = 'billingState';

async function loadFakeBilling(clock: Clock): Promise<FakeBilling> {
    // A separate database, because a store keeps its purchases after "Delete all data".
    const storage = createAsyncStorage('tarn-development');
    const storedState = JSON.parse((await storage.getItem(BILLING_STATE_KEY)) ?? '{}');
    const billing = new FakeBilling(clock, buildFakeBillingState(storedState));
    billing.onChange = () => storage.setItem(BILLING_STATE_KEY, JSON.stringify(billing.state));
    return billing;
}

function getMetroHostname(): string {
    return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

async function createDevelopmentServices(): Promise<Services> {
    const deviceServices = createDeviceServices();
    return {
        ...deviceServices,
        billing: await loadFakeBilling(deviceServices.clock),
        apiBaseUrl: `http://${getMetroHostname()}:${DEVELOPMENT_PORTS.api}`,
    };
}

const servicesPromise = createDevelopmentServices();

function DevelopmentApp(): ReactNode {
    return <App services={use(servicesPromise)} />;
}

AppRegistry.registerComponent(appName, () => () => (
    <Suspense>
        <DevelopmentApp />
    </Suspense>
));
