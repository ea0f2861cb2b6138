/** Each kind of piece as its name, its category and the shape that is drawn for it. */
const KINDS = [
  ['ring', 'rings', 'ring'],
  ['beads', 'necklaces', 'strand'],
  ['drop earrings', 'earrings', 'drops'],
  ['brooch', 'brooches', 'brooch'],
  ['pendant', 'pendants', 'pendant'],
  ['line bracelet', 'bracelets', 'line'],
];
/** Each stone as its name, its colour and the ground behind it. */
const STONES = [
  ['Ruby', '#b0234a', '#f3e7e4'],
  ['Jade', '#4f9d72', '#ebefe6'],
  ['Amethyst', '#8a5cb8', '#ece8f3'],
  ['Coral', '#e8795e', '#f4ede4'],
  ['Turquoise', '#3fb3b8', '#e8efee'],
  ['Onyx', '#2b2d33', '#e9e7e2'],
  ['Citrine', '#e9b52f', '#3d4654'],
];
const LOCATIONS = ['tray', 'safe', 'tray', 'bank', 'safe'];
const DESIGNERS = ['Maison Lune', undefined, 'Studio Ash', undefined, 'Atelier Nord'];
const STORES = ['Mall Shop', 'Estate sale', 'Harbor craft fair', 'Atelier Nord'];
const GIVERS = ['Grandmother', 'Sister', 'Godfather', 'Mom'];
const OCCASIONS = ['Birthday', 'Christmas', 'Graduation'];

const pick = (values, at) => values[at % values.length];
const dayOf = at => `${2005 + ((at * 7) % 21)}-0${1 + (at % 9)}-1${at % 10}`;

const originOf = at =>
  at % 3 === 1
    ? { giftFrom: pick(GIVERS, at), giftDate: dayOf(at), giftOccasion: pick(OCCASIONS, at % 7) }
    : {
        purchasePrice: (6 + ((at * 37) % 90)) * 1000,
        purchaseDate: dayOf(at),
        purchaseStore: pick(STORES, at),
      };

/** `count` further pieces for the showcase, and the drawings of their photos. */
exports.morePieces = count => {
  const drawings = {};
  const records = Array.from({ length: count }, (_, at) => {
    const [kind, category, shape] = pick(KINDS, at);
    const [stone, color, ground] = pick(STONES, at);
    const photo = `${stone}-${shape}`.toLowerCase();
    drawings[photo] = [shape, color, ground];
    return {
      ...{ type: 'jewelry', id: `piece-${at}`, status: 'owned', createdAt: 1 },
      name: `${stone} ${kind}`,
      categoryId: `built-in-${category}`,
      locationId: pick(LOCATIONS, at),
      designer: pick(DESIGNERS, at),
      gemstones: [{ id: 'a', type: stone, count: 1 }],
      photos: [{ fileName: `${photo}.jpg` }],
      ...originOf(at),
    };
  });
  return { records, drawings };
};
