import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

export function RowGroup({ children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { borderRadius: radius.large },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
