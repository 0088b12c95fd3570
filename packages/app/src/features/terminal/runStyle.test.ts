import { CELL_ATTRIBUTES, DEFAULT_CELL_COLOR, RGB_COLOR_OFFSET } from '@sidedesk/protocol';
import { appTheme } from '@/theme/appTheme';
import { getRunStyle } from './runStyle';

const NAVY_INDEX = 17;

it('draws a 24-bit colour', () => {
    expect(getRunStyle([0, 1, 'a', RGB_COLOR_OFFSET + 0x00ff80]).text.color).toBe('#00FF80');
});

it('lightens text that would be unreadable', () => {
    expect(getRunStyle([0, 1, 'a', NAVY_INDEX]).text.color).toBe('#8080AF');
});

it('keeps the exact colour of block graphics', () => {
    expect(getRunStyle([0, 1, '█', NAVY_INDEX]).text.color).toBe('#00005F');
});

it('swaps the colours of inverse text', () => {
    expect(getRunStyle([0, 1, 'a', DEFAULT_CELL_COLOR, CELL_ATTRIBUTES.inverse])).toMatchObject({
        text: { color: appTheme.colors.code },
        backgroundColor: appTheme.colors.primaryText,
    });
});
