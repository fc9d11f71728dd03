import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
    return (
        <Screen hasLandscape footer={<Button label="Try again" onPress={() => resetErrorBoundary()} />}>
            <ScreenTitle
                title="Something went wrong."
                subtitle="Tarn had to stop for a moment. If trying again doesn’t help, check that your phone has free space and restart it."
            />
        </Screen>
    );
}
