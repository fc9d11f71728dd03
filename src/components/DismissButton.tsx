import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { RoundButton } from './RoundButton';

const ICONS = { Back: ChevronLeft, Close: X };

export function DismissButton({ label = 'Back' }: { label?: keyof typeof ICONS }): ReactNode {
    const navigation = useAppNavigation();
    return <RoundButton icon={ICONS[label]} accessibilityLabel={label} onPress={() => navigation.goBack()} />;
}
