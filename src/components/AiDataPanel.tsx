import Gauge from 'lucide-react-native/icons/gauge';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { Row } from './Row';
import { RowPanel } from './RowPanel';

/** Names every field of the reflection request. The user's consent covers exactly this list. */
export function AiDataPanel(): ReactNode {
    return (
        <RowPanel>
            <Row
                icon={Mountain}
                tone="primary"
                title="Your goal"
                detail="Its title, its deadline and why it matters."
            />
            <Row
                icon={MessageSquareText}
                tone="primary"
                title="Your two answers"
                detail="Only the ones you have just written."
            />
            <Row icon={Gauge} tone="primary" title="Today’s effort" detail="The level from 1 to 5, if you set it." />
        </RowPanel>
    );
}
