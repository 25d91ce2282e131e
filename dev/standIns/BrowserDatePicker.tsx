import type { DatePickerProps } from '@odomark/frontend/src/device/system';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

/** The browser's date input, unseen, over the field that the form draws. */
export function BrowserDatePicker({
  label,
  day,
  earliest,
  latest,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={day ?? ''}
        min={earliest}
        max={latest}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={cover}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
