import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its rows. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
