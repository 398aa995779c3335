import { themedStyles } from '../../hooks/usePalette';
import { corner, size, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** The room that a scrolling screen leaves at its end for the button. */
export const ADD_BUTTON_CLEARANCE = size.addButton + space.gutter * 2;

export function AddButton({ label, ...props }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={styles.button} {...props}>
      <Icon name="add" size={30} color="onInk" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.ink,
    boxShadow: palette.lift,
  },
}));
