import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  /** `ListRow`s, `SwitchRow`s or `DetailRow`s. */
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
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
  group: { gap: 0, paddingVertical: spacing.xs },
});
