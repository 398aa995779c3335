import { useState } from 'react';
import { isDay } from '../../src/utils/days';

export function DayPicker({ day, label, onPick }) {
  // A date typed digit by digit passes through values that are no date.
  const [halfTyped, setHalfTyped] = useState(null);

  function change({ target: { value } }) {
    setHalfTyped(isDay(value) ? null : value);
    if (isDay(value)) onPick(value);
  }

  return (
    <input
      type="date"
      className="day-picker"
      aria-label={label}
      value={halfTyped ?? day}
      onChange={change}
      onBlur={() => setHalfTyped(null)}
    />
  );
}
