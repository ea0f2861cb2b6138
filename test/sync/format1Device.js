import { createHash } from 'node:crypto';

const sha256 = text => createHash('sha256').update(text).digest('hex');

/** A state file as the first release wrote it, as `[name, text]`. Its copies are whole records. */
export const format1File = (deviceId, { records, conflicts = [], settledIds = [] }) => {
  const parts = Object.entries({ records, conflicts, settledIds }).filter(([, list]) => list[0]);
  const lines = [{ format: 1 }, ...parts.map(([key, list]) => ({ [key]: list }))].map(line =>
    JSON.stringify(line)
  );
  const checksum = sha256(lines.map(sha256).join('')).slice(0, 20);
  return [`state_${deviceId}_${checksum}.jsonl`, lines.join('\n')];
};

/**
 * A phone that has not been updated. It stamps whole records, and as it cannot read format 2 it
 * only ever sends.
 */
export const createFormat1Device = (account, now, deviceId = 'format1') => {
  const records = new Map();
  let sentName;
  return {
    records,
    put: fields => {
      const previous = records.get(fields.id);
      const updatedAt = Math.max(now(), (previous?.updatedAt ?? 0) + 1);
      const stamps = { updatedAt, updatedBy: deviceId, seen: { [deviceId]: updatedAt } };
      const record = { createdAt: updatedAt, deleted: false, ...previous, ...fields, ...stamps };
      records.set(record.id, record);
      return record;
    },
    /** Also what undoing an import did. */
    purge: id => {
      const { type, createdAt, updatedAt, updatedBy, seen } = records.get(id);
      records.set(id, { type, id, createdAt, updatedAt, updatedBy, seen, deleted: true });
    },
    sync: () => {
      const [name, text] = format1File(deviceId, { records: [...records.values()] });
      account.delete(sentName);
      account.set(name, text);
      sentName = name;
    },
  };
};
