import {
  ConflictActions,
  DeletedActions,
  LabelActions,
  RecordActions,
  SettingActions,
} from '../../../src/actions';
import { currentLocale } from '../../../src/localization';
import {
  FIELDS_BY_TYPE,
  isKeptWhenDeleted,
  isPurged,
  isWellFormed,
  LABEL_TYPES,
  RECORD_TYPES,
  recordKeyOf,
  toFormValues,
} from '../../../src/records';
import { selectAllRecords, selectKeptUndo } from '../../../src/selectors';
import { commitEdits, saveForm } from '../../../src/store';
import { isSameValue } from '../../../src/utilities';
import { withSheets } from '../../support/spreadsheets';
import { changedPlaces } from './ledger';
import { describePlace, placesOf } from './places';
import { createRandomEdits, liveOn } from './randomEdits';

const MOST_OF_A_TYPE = 2;
const FORM_TYPES = RECORD_TYPES.filter(isKeptWhenDeleted);
const TYPES_BY_WEIGHT = [
  ...RECORD_TYPES,
  ...FORM_TYPES,
  ...Array(9).fill('jewelry'),
  'look',
  'look',
];
const HAND_KEPT_SHEET =
  'Name,Location,Price,Notes\nSheet ring,Sheet safe,120,From the sheet\nSheet pin,,80,Also listed';

const isOnForm = field => !field.isBookkeeping;
const isSound = record =>
  isWellFormed({ createdAt: 1, updatedAt: 1, updatedBy: 'a', seen: {}, deleted: false, ...record });

const binnedOn = phone =>
  phone.app
    .select(selectAllRecords)
    .filter(record => record.deleted && !isPurged(record) && isKeptWhenDeleted(record.type));

/** What a record shows in a place, or in the whole row that the place is in. */
const shownAround = (record, place) => {
  const { row = place, isRow } = describePlace(record.type, place);
  const isAround = ([name]) => name === place || (isRow && name.startsWith(`${row}/`));
  return [placesOf(record).has(row), Object.fromEntries([...placesOf(record)].filter(isAround))];
};

/** The things that the owner does to the collection on one phone, each noted in the ledger. */
export const createOwnerEvents = world => {
  const { random, ledger, phones, faults } = world;
  const { newRecord, edited, pickField } = createRandomEdits(world);

  const pickLive = (phone, types = TYPES_BY_WEIGHT) =>
    random.pick(liveOn(phone, random.pick(types)));

  /** Runs an action, offers its Undo, and resolves to what it wrote. */
  const act = async (phone, action, step) => {
    const result = await phone.app.dispatch(action);
    const written = ledger.observe(phone, step);
    const changes = result?.changes ?? result;
    if (Array.isArray(changes) && changes.length > 0) phone.undos.push({ changes, written });
    return written;
  };
  const save = (phone, record) =>
    isSound(record) &&
    act(
      phone,
      commitEdits(() => [record]),
      { target: recordKeyOf(record) }
    );

  /** Whatever was `written` must be in a field or a row that was `meant`, or follow from that. */
  const expectOnly = (what, written, meant) =>
    written
      .filter(
        ({ kind, field, isOrder, isBookkeeping }) =>
          kind === 'edit' && field && !isOrder && !isBookkeeping
      )
      .filter(
        ({ key, place, row }) =>
          !meant.some(each => each.key === key && (row ? each.row === row : each.place === place))
      )
      .forEach(({ key, place }) => faults.push(`${what} also wrote ${key} ${place}`));

  const saveOpenForm = async phone => {
    const { record: shown, known } = phone.form;
    Object.assign(phone, { form: undefined });
    const { type, id } = shown;
    const [key, typed, current] = [
      recordKeyOf(shown),
      edited(shown, phone, isOnForm),
      phone.app.find(type, id),
    ];
    if (!isSound(typed)) return;
    const fields = FIELDS_BY_TYPE[type].filter(isOnForm);
    const [opened, values] = [shown, typed].map(each =>
      toFormValues(fields, each, currentLocale())
    );
    // What arrived while the form was open is unseen, unless the form showed the same.
    const knewAt = (writtenKey, place) =>
      writtenKey === key &&
      place !== 'deleted' &&
      !isSameValue(shownAround(shown, place), shownAround(current, place))
        ? known
        : undefined;
    const action = saveForm(type, fields, { id, opened, values }, record =>
      isSound(record) ? [record] : []
    );
    const written = await act(phone, action, { target: key, knewAt });
    const meant = changedPlaces(shown, typed).map(place => ({
      key,
      place,
      ...describePlace(type, place),
    }));
    expectOnly('a form', written, meant);
  };

  const remove = phone => {
    const record = pickLive(phone, ['jewelry', 'travelItem', ...FORM_TYPES]);
    const step = record && { target: recordKeyOf(record) };
    return record && act(phone, RecordActions.remove(record.type, record.id), step);
  };

  return {
    edit: phone => {
      const type = random.pick(TYPES_BY_WEIGHT);
      const live = liveOn(phone, type);
      const mayAdd =
        type !== 'setting' && (type !== 'travelItem' || liveOn(phone, 'jewelry').length > 0);
      const isNew = live.length === 0 || (live.length < MOST_OF_A_TYPE && random.chance(0.15));
      if (isNew) return mayAdd && save(phone, newRecord(type, phone));
      // The first and the last are enough of the many built-in categories.
      const record = type === 'category' ? random.pick([live[0], live.at(-1)]) : random.pick(live);
      return save(phone, edited(record, phone));
    },

    /** The same field of one record on every phone that has it. */
    editEverywhere: async phone => {
      const { type, id } = pickLive(phone, FORM_TYPES) ?? {};
      const field = type && pickField(type);
      for (const each of field ? phones : []) {
        const record = each.app.find(type, id);
        if (record && !record.deleted)
          await save(
            each,
            edited(record, each, other => other === field)
          );
      }
    },

    useForm: phone => {
      if (phone.form) return saveOpenForm(phone);
      const record = pickLive(phone, ['jewelry', ...FORM_TYPES]);
      return record && Object.assign(phone, { form: { record, known: phone.known } });
    },

    remove,

    removeLabel: phone => {
      const label = pickLive(phone, ['location', ...LABEL_TYPES]);
      return label && act(phone, LabelActions.remove(label.type, label.id), { clearsLabel: true });
    },

    bringBack: phone => {
      const record = random.pick(binnedOn(phone));
      return record && act(phone, DeletedActions.bringBack([record]));
    },

    erase: async phone => {
      if (binnedOn(phone).length === 0 && random.chance(0.5)) await remove(phone);
      const record = random.pick(binnedOn(phone));
      return record && act(phone, DeletedActions.eraseNow([record]));
    },

    /** One of the last changes, however long ago. */
    undo: async phone => {
      const [undone] = phone.undos.splice(-1 - random.below(3), 1);
      if (!undone) return;
      await phone.app.dispatch(RecordActions.undo(undone.changes));
      const written = ledger.observe(phone, { undoes: undone.written, clearsLabel: false });
      expectOnly('an Undo', written, undone.written);
    },

    /** The same hand-kept sheet on any phone, or any phone's export. */
    importSheet: async phone => {
      const source = random.pick(phones);
      const isExport = random.chance(0.6) && liveOn(source, 'jewelry').length > 0;
      const sheet = isExport ? await withSheets(source.app).exportText() : HAND_KEPT_SHEET;
      await withSheets(phone.app).importSheet(sheet);
      const written = ledger.observe(phone, { isImport: true });
      if (written.length > 0) Object.assign(phone, { imported: written });
    },

    undoImport: async phone => {
      if (!phone.app.select(selectKeptUndo)) return;
      await phone.app.dispatch(RecordActions.undoKept());
      ledger.observe(phone, { undoes: phone.imported });
    },

    correctCurrency: phone =>
      random.chance(0.2) && act(phone, SettingActions.setCurrency(random.pick(['USD', 'CHF']))),

    settle: async phone => {
      const copy = random.pick(phone.app.conflicts());
      if (!copy) return;
      ledger.noteSettling(phone, copy);
      await act(phone, random.pick([ConflictActions.restore, ConflictActions.dismiss])([copy]));
    },
  };
};
