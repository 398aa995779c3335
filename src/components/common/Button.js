import { themedStyles } from '../../hooks/usePalette';
import { corner, size, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LABEL_COLORS = { primary: 'onInk', danger: 'onInk', outline: 'ink', soft: 'accent', link: 'accent' };

/** A pill with a label. The soft and link kinds are the smaller ones. */
export function Button({ label, icon, kind = 'outline', style, ...props }) {
  const styles = useStyles();
  const color = LABEL_COLORS[kind];
  const isSmall = kind === 'soft' || kind === 'link';
  return (
    <Tappable style={[styles.pill, !isSmall && styles.large, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} color={color} size={isSmall ? 16 : 18} />}
      <Words kind={isSmall ? 'label' : 'strong'} color={color} style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

export function IconButton({ label, icon, color, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.round, style]} {...props}>
      <Icon name={icon} color={color} size={23} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: corner.card,
  },
  large: { minHeight: size.control },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.ink },
  danger: { backgroundColor: palette.danger },
  outline: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  soft: { backgroundColor: palette.accentSoft },
  link: { paddingHorizontal: space.sm },
  round: { alignItems: 'center', borderRadius: corner.pill },
}));
