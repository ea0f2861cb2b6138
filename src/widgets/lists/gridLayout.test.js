import { RVGridLayoutManagerImpl } from '@shopify/flash-list/dist/recyclerview/layout-managers/GridLayoutManager';

// FlashList reads this flag, which React Native would set.
global.__DEV__ = false;

test('our patch keeps a grid’s rows apart when new tiles swap their heights', () => {
  const grid = new RVGridLayoutManagerImpl({
    windowSize: { width: 200, height: 800 },
    maxColumns: 2,
    horizontal: false,
    getItemType: () => 'row',
    overrideItemLayout: () => {},
  });
  const measure = (...heights) =>
    grid.modifyLayout(
      heights.map((height, index) => ({ index, dimensions: { width: 100, height } })),
      heights.length
    );
  measure(160, 140, 140, 140);
  measure(140, 160, 140, 140);
  expect(grid.getLayout(2).y).toBe(160);
});
