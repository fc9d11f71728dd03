import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useAppState, useAppStore } from '../../context/StoreProvider';

export function UnreadableRecordBanner(): ReactNode {
    const store = useAppStore();
    const hasUnreadableValues = useAppState(state => state.hasUnreadableValues);
    return (
        hasUnreadableValues && (
            <Banner
                tone="neutral"
                icon={Info}
                title="Part of your data couldn’t be read"
                message="Tarn kept a copy of it and loaded the rest. Check your goal, limits and settings."
                action={{ label: 'Got it', onPress: () => store.setState({ hasUnreadableValues: false }) }}
            />
        )
    );
}
