import type { HunkLine } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { appTheme } from '@/theme/appTheme';

export const CHECKBOX_SIZE = 18;
export const CHANGE_MARKER_SIZE = 10;

const { colors } = appTheme;

export type CheckState = boolean | 'mixed';

/** Only draws the state. The row around it is the control. */
export function CheckboxMarker({ state }: { state: CheckState }): ReactNode {
    const color = state ? colors.accent : colors.tertiaryText;
    return (
        <Svg width={CHECKBOX_SIZE} height={CHECKBOX_SIZE} viewBox="0 0 18 18" fill="none">
            <Rect
                x={1}
                y={1}
                width={16}
                height={16}
                rx={4}
                stroke={color}
                strokeWidth={1.5}
                fill={state ? color : 'none'}
            />
            {state && (
                <Path
                    d={state === 'mixed' ? 'M5 9h8' : 'M5 9.5l2.7 2.7L13 6.3'}
                    stroke={colors.onAccent}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            )}
        </Svg>
    );
}

/** A plus or a minus, so that a change is not told by colour alone. */
export function ChangeMarker({ kind }: { kind: Exclude<HunkLine['kind'], 'ctx'> }): ReactNode {
    return (
        <Svg width={CHANGE_MARKER_SIZE} height={CHANGE_MARKER_SIZE} viewBox="0 0 10 10">
            <Path
                d={kind === 'add' ? 'M1 5h8M5 1v8' : 'M1 5h8'}
                stroke={kind === 'add' ? colors.success : colors.error}
                strokeWidth={1.5}
                strokeLinecap="round"
            />
        </Svg>
    );
}
