import { ConflictActions, DeletedActions, LabelActions, RecordActions } from '../../../src/actions';
import { isPurged, isUndone, PIECE_FORM_FIELDS, withStatus } from '../../../src/records';
import { selectKeptUndo, selectLabels, selectPieces, selectTable } from '../../../src/selectors';
import { commitEdits, saveForm } from '../../../src/store';
import { pickKeys } from '../../../src/utilities';
import { aPiece } from '../../support/headlessApp';
import { formOver } from '../../support/records';
import { cellOf } from './ledger';

const MOST_PIECES = 4;
const TEXT_KEYS = ['notes', 'designer', 'size', 'story'];
const SHEET_ROWS = ['row1', 'row2'].map(id => aPiece(id, { notes: 'From the sheet' }));

const pieceOn = (phone, id) => phone.app.find('jewelry', id);

const binnedOn = phone =>
  phone.app.select(selectTable('jewelry')).rows.filter(piece => piece.deleted && !isPurged(piece));

/** The things that the owner does to her collection on one phone, each noted in the ledger. */
export const createOwnerEvents = ({ random, ledger, phones, newWord }) => {
  let created = 0;
  const pickPiece = phone => random.pick(phone.app.select(selectPieces));

  /** Runs an action that is meant to write these `[piece id, cell]`, and offers its Undo. */
  const write = async (phone, action, places) => {
    const befores = places.map(([id]) => pieceOn(phone, id));
    const changes = await phone.app.dispatch(action);
    places.forEach(([id, cell], at) =>
      ledger.noteWrite(phone, befores[at], pieceOn(phone, id), cell)
    );
    const written = places.map(([id, cell]) => cellOf(pieceOn(phone, id), cell));
    phone.undos.push({ changes, written });
  };
  const change = (phone, piece, cell) =>
    write(
      phone,
      commitEdits(() => [piece]),
      [[piece.id, cell]]
    );

  const takePhoto = async phone => {
    const id = newWord();
    await phone.app.device.photos.writeBytes(`${id}.jpg`, Uint8Array.of(1));
    return { id, fileName: `${id}.jpg` };
  };

  const create = async phone => {
    created += 1;
    const changes = await phone.app.put(aPiece(`piece${created}`, { notes: newWord() }));
    ledger.noteCreation(phone, changes[0].after);
    phone.undos.push({ changes, written: [], made: changes[0].after });
  };

  const edits = {
    text: (phone, piece) => {
      const key = random.pick(TEXT_KEYS);
      return change(phone, { ...piece, [key]: newWord() }, key);
    },
    sell: (phone, piece) =>
      change(phone, withStatus(piece, 'sold', { soldTo: newWord() }), 'status'),
    addPhoto: async (phone, piece) => {
      const photo = await takePhoto(phone);
      const photos = [...(piece.photos ?? []), photo];
      await change(phone, { ...piece, photos }, `photos/${photo.id}`);
    },
    removePhoto: (phone, piece) => {
      const photo = random.pick(piece.photos ?? []);
      const photos = piece.photos?.filter(other => other !== photo);
      return photo && change(phone, { ...piece, photos }, `photos/${photo.id}`);
    },
    reorderPhotos: (phone, piece) =>
      phone.app.put({ ...piece, photos: piece.photos?.toReversed() }),
    move: async (phone, piece) => {
      const { list } = phone.app.select(selectLabels).location;
      const name = (random.chance(0.7) && random.pick(list)?.name) || newWord();
      const { id } = await phone.app.dispatch(LabelActions.create('location', name));
      await change(phone, { ...piece, locationId: id }, 'locationId');
    },
  };
  const editKinds = [edits.text, edits.text, edits.addPhoto, ...Object.values(edits)];

  const openForm = (phone, piece) =>
    Object.assign(phone, { form: { piece, ...formOver(piece, {}) } });

  const saveOpenForm = async phone => {
    const { piece: shown, id, opened } = phone.form;
    Object.assign(phone, { form: undefined });
    const [key, photo] = [random.pick(TEXT_KEYS), await takePhoto(phone)];
    const values = { ...opened, [key]: newWord(), photos: [...opened.photos, photo] };
    const before = pieceOn(phone, id);
    const finish = piece => [{ status: 'owned', ...piece }];
    await phone.app.dispatch(
      saveForm('jewelry', PIECE_FORM_FIELDS, { id, opened, values }, finish)
    );
    const after = pieceOn(phone, id);
    if (isPurged(before)) {
      ledger.rewrittenIds.add(id);
      [key, `photos/${photo.id}`].forEach(cell => ledger.noteWrite(phone, undefined, after, cell));
      return;
    }
    const over = cellOf(shown[key] === before[key] ? before : shown, key);
    ledger.noteWrite(phone, before, after, key, over);
    [`photos/${photo.id}`, 'deleted'].forEach(cell => ledger.noteWrite(phone, before, after, cell));
  };

  return {
    edit: phone => {
      const piece = pickPiece(phone);
      const isNew = !piece || (created < MOST_PIECES && random.chance(0.3));
      return isNew ? create(phone) : random.pick(editKinds)(phone, piece);
    },

    useForm: phone => {
      if (phone.form) return saveOpenForm(phone);
      const piece = pickPiece(phone);
      return piece && openForm(phone, piece);
    },

    remove: phone => {
      const piece = pickPiece(phone);
      return piece && change(phone, { ...piece, deleted: true }, 'deleted');
    },

    bringBack: phone => {
      const piece = random.pick(binnedOn(phone));
      return piece && change(phone, { ...piece, deleted: false }, 'deleted');
    },

    erase: async phone => {
      const piece = random.pick(binnedOn(phone));
      if (!piece) return;
      ledger.noteErased(piece.id, piece.seen);
      await phone.app.dispatch(DeletedActions.eraseNow([piece]));
    },

    /** It is meant to clear that location from its pieces, and to displace no other. */
    removeLocation: async phone => {
      const label = random.pick(phone.app.select(selectLabels).location.list);
      if (!label) return;
      const pieces = phone.app
        .select(selectTable('jewelry'))
        .rows.filter(piece => label.ids.includes(piece.locationId));
      ledger.cleared.push(...pieces.map(piece => cellOf(piece, 'locationId')));
      const changes = await phone.app.dispatch(LabelActions.remove('location', label.id));
      const written = pieces.map(({ id }) => cellOf(pieceOn(phone, id), 'locationId'));
      phone.undos.push({ changes, written });
    },

    /** Any earlier change, however long ago. It is meant to touch only what that change left. */
    undo: async phone => {
      const [{ changes, written, made } = {}] = phone.undos.splice(-1 - random.below(3), 1);
      if (!changes) return;
      const isUntouched = ({ id, cell, name }) =>
        !isPurged(pieceOn(phone, id)) && cellOf(pieceOn(phone, id), cell).name === name;
      const places = written.filter(isUntouched).map(({ id, cell }) => [id, cell]);
      if (made) ledger.noteErased(made.id, made.seen);
      await write(phone, RecordActions.undo(changes), places);
      phone.undos.pop();
    },

    /** The same hand-kept sheet on any phone, or another phone's export. */
    importSheet: phone => {
      const exported = random
        .pick(phones)
        .app.select(selectPieces)
        .map(piece => aPiece(piece.id, pickKeys(piece, TEXT_KEYS)));
      const rows = (random.chance(0.5) ? SHEET_ROWS : exported).filter(
        ({ id }) => !pieceOn(phone, id) || isUndone(pieceOn(phone, id))
      );
      return phone.app.dispatch(commitEdits(() => rows, { isImport: true, keepUndo: {} }));
    },

    undoImport: phone =>
      phone.app.select(selectKeptUndo) && phone.app.dispatch(RecordActions.undoKept()),

    settle: async phone => {
      const copy = random.pick(phone.app.conflicts());
      if (!copy) return;
      ledger.noteSettled(phone, copy);
      const { type, id } = copy.record;
      const isChosen = random.chance(0.5);
      if (isChosen && type === 'jewelry') {
        await write(phone, ConflictActions.restore([copy]), [[id, copy.cell]]);
      } else await phone.app.dispatch(ConflictActions.dismiss([copy]));
    },
  };
};
