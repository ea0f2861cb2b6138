import { RVGridLayoutManagerImpl } from '@shopify/flash-list/dist/recyclerview/layout-managers/GridLayoutManager';
import { Dimensions } from 'react-native';

test('our patch keeps a grid’s rows apart when new tiles swap their heights', () => {
  const grid = new RVGridLayoutManagerImpl({
    windowSize: Dimensions.get('window'),
    maxColumns: 2,
    horizontal: false,
    getItemType: () => 'row',
    overrideItemLayout: () => {},
  });
  const width = Dimensions.get('window').width / 2;
  const measure = (...heights) =>
    grid.modifyLayout(
      heights.map((height, index) => ({ index, dimensions: { width, height } })),
      heights.length
    );
  measure(160, 140, 140, 140);
  measure(140, 160, 140, 140);
  expect(grid.getLayout(2).y).toBe(160);
});
