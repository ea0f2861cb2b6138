import { builtInCategories } from './label';
import { categoryProposedBy } from './proposedCategory';

const labels = [
  ...builtInCategories().filter(({ name }) => name !== 'Watches'),
  { id: 'toe', name: 'Toe rings' },
  { id: 'tiaras', name: 'Tiaras' },
];
const categories = { list: labels, byId: new Map(labels.map(label => [label.id, label])) };

test.each([
  ['Tennis bracelet', 'built-in-bracelets'],
  ['Nana’s RING (gold)', 'built-in-rings'],
  ['Pearl earrings', 'built-in-earrings'],
  ['Gold ear-rings', 'built-in-earrings'],
  ['Diamond studs', 'built-in-earrings'],
  ['Silver ear cuff', 'built-in-earrings'],
  ['Opal pin', 'built-in-brooches'],
  ['Garnet brooch', 'built-in-brooches'],
  ['Pendant necklace', 'built-in-necklaces'],
  ['Pendant on a necklace', 'built-in-pendants'],
  ['Bracelet, curb chain', 'built-in-bracelets'],
  ['Ring set with pearls', 'built-in-rings'],
  ['Necklace and earrings set', 'built-in-sets'],
  ['Ankle bracelet', 'built-in-anklets'],
  ['Silver toe ring', 'toe'],
  ['Wedding tiara', 'tiaras'],
  ['Tank watch', undefined],
  ['Cuff links', undefined],
  ['Spring flower', undefined],
  ['', undefined],
])('the name %j proposes %s', (name, id) => {
  expect(categoryProposedBy(name, categories)).toBe(id);
});
