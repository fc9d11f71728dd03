import type { ReactNode } from 'react';
import { useTheme } from '../../../src/context/ThemeProvider';
import type { ShieldSummary } from '../../../src/domain/blocking';
import { getRemainingOpenCount } from '../../../src/domain/dailyLimit';
import type { LocalDate } from '../../../src/domain/entities';
import { formatDaysLeft, formatOpensLeft } from '../../../src/domain/formatting';

interface SimulatedShieldProps {
    summary: ShieldSummary | null;
    today: LocalDate;
    onStartReflection(): void;
    onClose(): void;
}

function SummaryLines({ summary, today }: { summary: ShieldSummary; today: LocalDate }): ReactNode {
    const openCount = summary.openCountDate === today ? summary.openCount : 0;
    const remainingOpenCount = getRemainingOpenCount(summary.dailyOpenLimit, openCount);
    return (
        <>
            <p>{`${summary.goalTitle} · ${formatDaysLeft(summary.deadline, today)}`}</p>
            <p className="shield-count" data-tone={remainingOpenCount === 0 ? 'warning' : 'primary'}>
                {remainingOpenCount === 0 ? 'Daily limit reached' : `${formatOpensLeft(remainingOpenCount)} today`}
            </p>
        </>
    );
}

/** Plain HTML, because on a phone the shield is a native view that shares no component with the app. */
export function SimulatedShield({ summary, today, onStartReflection, onClose }: SimulatedShieldProps): ReactNode {
    const { scheme } = useTheme();
    return (
        <section className="shield" aria-label="Shield">
            <div className="shield-content">
                <img src={`/landscape-${scheme}.svg`} alt="" />
                <h1>Face your goal first</h1>
                {summary && <SummaryLines summary={summary} today={today} />}
            </div>
            <button className="primary" onClick={onStartReflection}>
                Start reflection
            </button>
            <button onClick={onClose}>Close</button>
        </section>
    );
}
