import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { EFFORT_LEVELS, type EffortLevel } from '../../domain/entities';
import { RADII } from '../../theme/layout';

export const THUMB_SIZE = 26;

/** Draws the slider. An unset level has no thumb and no fill, and its stops are rings instead of dots. */
export function EffortTrack({ level }: { level: EffortLevel | null }): ReactNode {
    const { colors } = useTheme();
    const filledPercent = level === null ? 0 : (100 * (level - 1)) / (EFFORT_LEVELS.length - 1);
    const thumbStyle = [styles.thumb, { backgroundColor: colors.controlThumb, borderColor: colors.primary }];
    const stopStyle =
        level === null
            ? [styles.ring, { backgroundColor: colors.surface, borderColor: colors.controlOutline }]
            : [styles.dot, { backgroundColor: colors.controlOutline }];
    return (
        <View style={styles.container}>
            <View style={[styles.track, { backgroundColor: colors.outline }]}>
                <View style={[styles.fill, { width: `${filledPercent}%`, backgroundColor: colors.primary }]} />
            </View>
            {EFFORT_LEVELS.map(stopLevel => (
                <View key={stopLevel} style={styles.stop}>
                    <View style={stopLevel === level ? thumbStyle : stopStyle} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { height: THUMB_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    track: { position: 'absolute', top: 10, left: 8, right: 8, borderRadius: RADII.round },
    fill: { height: 6, borderRadius: RADII.round },
    stop: { width: THUMB_SIZE, alignItems: 'center' },
    dot: { width: 4, height: 4, borderRadius: RADII.round },
    ring: { width: 16, height: 16, borderRadius: RADII.round, borderWidth: 1.5 },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round, borderWidth: 4 },
});
