import { IconButton } from '../../parts/Button.jsx';
import { READER_THEME } from '../theme.js';
import { Toolbar } from '../Toolbar.jsx';

const LEAP = 10;

export const Pager = ({ page, count, left, onTurn, onUse }) => {
    const button = (icon, label, by) => {
        const target = Math.min(Math.max(page + by, 1), count);
        return (
            <IconButton
                icon={icon}
                label={label}
                iconColor={READER_THEME.colors.onSurface}
                disabled={target === page}
                onPress={() => {
                    onTurn(target);
                    onUse();
                }}
            />
        );
    };
    const isLong = count > LEAP;
    return (
        <Toolbar left={left} note={isLong ? `${page} of ${count}` : `Page ${page} of ${count}`}>
            {isLong && button('chevron-double-left', `Back ${LEAP} pages`, -LEAP)}
            {button('chevron-left', 'Previous page', -1)}
            {button('chevron-right', 'Next page', 1)}
            {isLong && button('chevron-double-right', `Forward ${LEAP} pages`, LEAP)}
        </Toolbar>
    );
};
