import clsx from 'clsx';
import type { ReactNode } from 'react';

export type Column<Row> = {
  header: string;
  renderCell: (row: Row) => ReactNode;
  isRightAligned?: boolean;
  /** Takes the spare width, and shrinks first. */
  isFlexible?: boolean;
  /** Hidden in a narrow window, so that the other columns fit. */
  isOptional?: boolean;
};

type TableProps<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getKey: (row: Row) => string;
};

export function Table<Row>({ label, columns, rows, getKey }: TableProps<Row>) {
  const getCellClasses = ({ isRightAligned, isFlexible, isOptional }: Column<Row>) =>
    clsx(
      'px-2 first:pl-5 last:pr-5 xl:px-3',
      isRightAligned ? 'text-right tabular-nums' : 'text-left',
      isFlexible ? 'w-full max-w-0 min-w-40' : 'whitespace-nowrap',
      isOptional && 'max-xl:hidden',
    );

  return (
    <div className="overflow-x-auto">
      <table aria-label={label} className="w-full">
        <thead>
          <tr className="h-10 border-t bg-surface-variant/60 text-caption text-secondary">
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={clsx(getCellClasses(column), 'font-medium')}
              >
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getKey(row)} className="h-13 border-t hover:bg-surface-variant/60">
              {columns.map((column) => (
                <td key={column.header} className={clsx(getCellClasses(column), 'py-2.5')}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell with a second, smaller line. */
export function TwoLines({ children, note }: { children: ReactNode; note: ReactNode }) {
  return (
    <>
      <div>{children}</div>
      <div className="text-caption text-secondary">{note}</div>
    </>
  );
}
