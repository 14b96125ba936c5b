import Svg, { Circle, Path } from 'react-native-svg';

import { MAX_DOT_COUNT, selectDotCategories } from '../../domain/lists/calendarMonth';
import { useAppTheme } from '../../hooks/useAppTheme';

const DOT_RADIUS = 3;
const SLOT_SIZE = 8;
const SLOT_CENTER = SLOT_SIZE / 2;

/** One dot per event in its category's colour, and a plus sign for those past `MAX_DOT_COUNT`. */
export function DayDots({ events, plusColor }) {
  const { categories, isRightToLeft } = useAppTheme();
  const width = Math.min(events.length, MAX_DOT_COUNT + 1) * SLOT_SIZE;

  function getCenterX(slotIndex) {
    const startDistance = slotIndex * SLOT_SIZE + SLOT_CENTER;
    return isRightToLeft ? width - startDistance : startDistance;
  }

  return (
    <Svg width={width} height={SLOT_SIZE}>
      {selectDotCategories(events).map((category, index) => (
        <Circle
          key={index}
          cx={getCenterX(index)}
          cy={SLOT_CENTER}
          r={DOT_RADIUS}
          fill={categories[category].base}
        />
      ))}
      {events.length > MAX_DOT_COUNT && (
        <Path
          d={`M ${getCenterX(MAX_DOT_COUNT)} ${SLOT_CENTER} m -2.5 0 h 5 m -2.5 -2.5 v 5`}
          stroke={plusColor}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
