import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { corner, size, space, typeScale } from '../../utils/theme';
import { Words } from './Words';

/**
 * Uncontrolled and without maxLength, since either breaks Japanese composition on iOS.
 * `initialText` is read once, at mount.
 */
export function TextBox({ label, initialText, problem, style, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const [defaultValue] = useState(initialText);
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(problem)}
      defaultValue={defaultValue}
      autoComplete="off"
      placeholderTextColor={palette.hint}
      keyboardAppearance={palette.scheme}
      style={[
        styles.box,
        props.multiline && styles.lines,
        hasFocus && styles.focused,
        problem && styles.invalid,
        style,
      ]}
      onFocus={() => {
        setHasFocus(true);
        onFocus?.();
      }}
      onBlur={() => {
        setHasFocus(false);
        onBlur?.();
      }}
      {...props}
    />
  );
}

export function ProblemText({ problem }) {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <Words role="alert" kind="detail" color="danger">
      {t(`problem.${problem.cause}`, problem)}
    </Words>
  );
}

export function Labelled({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Words kind="label" color="muted">
        {label}
      </Words>
      {children}
    </View>
  );
}

/** A label, its text box, the box's problem if it has one, then any children. */
export function Field({ children, ...props }) {
  return (
    <Labelled label={props.label}>
      <TextBox {...props} />
      <ProblemText problem={props.problem} />
      {children}
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.field,
    backgroundColor: palette.card,
    color: palette.ink,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  // A phone's multiline input grows with its text; fieldSizing makes a browser's do the same.
  lines: {
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: 22,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
