import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
