import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MAX_TABLE_SCALE } from '@/constants/typography';

import { Icon } from './icon';
import { MaxTextScale, Text, type TextProps } from './text';
import { Touchable } from './touchable';

/** Ends a card: its last row takes the place of the card's padding. */
export function Table({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-mb-3">
      <MaxTextScale value={MAX_TABLE_SCALE}>{children}</MaxTextScale>
    </View>
  );
}

/** `columns` gives each heading the class that sets its column's width. */
export function TableHead({ columns }: { columns: [heading: string, width: string][] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-1 pb-2">
      {columns.map(([heading, width], index) => (
        <Text key={index} variant="caption" className={`${width} ${index > 0 ? 'text-right' : ''}`}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps {
  /** The row as a sentence, for cells that mean little without their headings. */
  spoken?: string;
  onPress?: () => void;
  children: ReactNode;
}

export function TableRow({ spoken, onPress, children }: TableRowProps): ReactNode {
  const row = {
    'aria-label': spoken,
    className: 'flex-row flex-wrap content-center items-center gap-x-1 border-t border-line py-2',
    children,
  };
  return onPress ? (
    <Touchable {...row} onPress={() => onPress()} />
  ) : (
    <View {...row} accessible role="group" />
  );
}

export function Cell({ className = '', ...text }: TextProps): ReactNode {
  return <Text tabular variant="secondary" className={`text-right ${className}`} {...text} />;
}

interface FoldedRowsProps {
  limit: number;
  /** Plural. */
  noun: string;
  children: ReactNode[];
}

/** The first rows of a long table, and a last one that shows the rest. */
export function FoldedRows({ limit, noun, children }: FoldedRowsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (children.length <= limit + 1) return children;
  return (
    <>
      {isOpen ? children : children.slice(0, limit)}
      <TableRow onPress={() => setIsOpen(!isOpen)}>
        <Text variant="secondary" weight="bold" tone="ink" className="flex-1">
          {isOpen ? 'Show fewer' : `Show all ${children.length} ${noun}`}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </TableRow>
    </>
  );
}
