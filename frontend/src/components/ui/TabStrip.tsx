import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import type { Option, OptionValue, PickerProps } from './option';
import { OptionStrip } from './OptionStrip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TabStrip<Value extends OptionValue>({
  onChange,
  ...props
}: PickerProps<Value>): ReactElement {
  const styles = useStyles();
  // The edge can fall between two tabs, and the strip would then look complete.
  const [overflows, setOverflows] = useState(false);

  function renderTab({ value, label, icon }: Option<Value>): ReactElement {
    const selected = value === props.value;
    const color = selected ? 'brand' : 'muted';
    return (
      <Touchable role="tab" aria-selected={selected} onPress={() => onChange(value)} style={styles.tab}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {selected && <View style={styles.underline} />}
      </Touchable>
    );
  }

  return (
    <View>
      <OptionStrip
        {...props}
        role="tablist"
        style={styles.strip}
        rowStyle={styles.row}
        renderOption={renderTab}
        onOverflow={setOverflows}
      />
      {overflows && (
        <View style={styles.more}>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { paddingHorizontal: 6 },
  tab: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  underline: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: 0,
    height: 2,
    backgroundColor: tones.brand.solid,
  },
}));
