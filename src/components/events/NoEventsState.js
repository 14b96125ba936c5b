import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { Rings } from '../common/Rings';
import { CategoryTile } from './CategoryTile';
import { openNewEvent } from './openEvent';

const FULL_SIZE_WINDOW_HEIGHT = 760;
const RING_RADII = [76, 108, 140];
const TILES = [
  { category: 'birthday', size: 96, x: 0, y: 0, rotate: '-6deg' },
  { category: 'anniversary', size: 56, x: 88, y: -78, rotate: '10deg' },
  { category: 'holiday', size: 48, x: -106, y: -60, rotate: '-12deg' },
  { category: 'wedding', size: 52, x: -80, y: 78, rotate: '8deg' },
  { category: 'work', size: 44, x: 94, y: 72, rotate: '-8deg' },
];

/** What a list shows while the app has no events at all. */
export function NoEventsState() {
  const { getText } = useTranslator();
  return (
    <MessageState
      illustration={<CategoryIllustration />}
      title={getText('empty.title')}
      body={getText('empty.body')}
    >
      <Button icon="add" label={getText('common.addEvent')} onPress={() => openNewEvent()} />
      <Button
        variant="secondary"
        icon="people-outline"
        label={getText('common.importBirthdays')}
        onPress={() => router.navigate('/import/contacts')}
      />
    </MessageState>
  );
}

/** Shrinks on short screens and at large text sizes, to leave room for the buttons. */
function CategoryIllustration() {
  const { colors, fontScale } = useAppTheme();
  const { height } = useWindowDimensions();
  const scale = height / fontScale >= FULL_SIZE_WINDOW_HEIGHT ? 1 : 0.55;

  return (
    <Rings radii={RING_RADII.map((radius) => radius * scale)} color={colors.border}>
      {TILES.map(({ category, size, x, y, rotate }) => (
        <CategoryTile
          key={category}
          category={category}
          size={size * scale}
          style={[
            styles.tile,
            { transform: [{ translateX: x * scale }, { translateY: y * scale }, { rotate }] },
          ]}
        />
      ))}
    </Rings>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
