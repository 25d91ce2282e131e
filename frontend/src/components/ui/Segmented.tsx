import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import type { OptionValue, PickerProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value extends OptionValue>(props: PickerProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, icon }) => {
        const selected = value === props.value;
        const color = selected ? 'onSolid' : 'muted';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {icon && <Icon name={icon} size={16} color={color} />}
              <Text variant="label" color={color} center style={styles.label}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
