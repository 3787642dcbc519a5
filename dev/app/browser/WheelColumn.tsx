import { type CSSProperties, useEffect, useRef } from 'react';

import { FONT_FAMILY } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

export const ROW_HEIGHT = 44;
export const SIDE_ROW_COUNT = 2;

interface WheelColumnProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A scrolling radio group whose middle row is the selected one. */
export function WheelColumn({ label, options, selectedIndex, onSelect }: WheelColumnProps) {
  const colors = useColors();
  const columnRef = useRef<HTMLDivElement>(null);

  // Runs after every render, so that a rejected value turns the wheel back.
  useEffect(() => {
    const column = columnRef.current;
    if (!column) return;
    const selectMiddleRow = () => {
      const index = Math.round(column.scrollTop / ROW_HEIGHT);
      if (index !== selectedIndex) onSelect(index);
    };
    column.scrollTo({ top: selectedIndex * ROW_HEIGHT });
    column.addEventListener('scrollend', selectMiddleRow);
    return () => column.removeEventListener('scrollend', selectMiddleRow);
  });

  return (
    <div ref={columnRef} role="radiogroup" aria-label={label} style={COLUMN_STYLE}>
      {options.map((option, index) => (
        <button
          key={option}
          role="radio"
          aria-checked={index === selectedIndex}
          onClick={() => onSelect(index)}
          style={{
            ...ROW_STYLE,
            color: index === selectedIndex ? colors.textPrimary : colors.textSecondary,
            fontSize: index === selectedIndex ? 21 : 18,
          }}
        >
          {option}
        </button>
      ))}
    </div>
  );
}

const COLUMN_STYLE: CSSProperties = {
  position: 'relative',
  flex: 'auto',
  boxSizing: 'border-box',
  height: (2 * SIDE_ROW_COUNT + 1) * ROW_HEIGHT,
  paddingBlock: SIDE_ROW_COUNT * ROW_HEIGHT,
  overflowX: 'hidden',
  overflowY: 'scroll',
  overscrollBehavior: 'contain',
  scrollSnapType: 'y mandatory',
  scrollbarWidth: 'none',
  maskImage: 'linear-gradient(transparent, black 40%, black 60%, transparent)',
};

const ROW_STYLE: CSSProperties = {
  display: 'block',
  width: '100%',
  height: ROW_HEIGHT,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: `${FONT_FAMILY}, sans-serif`,
  scrollSnapAlign: 'center',
};
