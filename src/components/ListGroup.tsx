import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Card } from './Card';

/** A card of rows, with a line between its direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
