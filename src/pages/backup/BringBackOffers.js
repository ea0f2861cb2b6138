import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowContext } from '../../hooks';
import { recordOfCell, showRow } from '../../records';
import { groupInto, joinParts } from '../../utilities';
import { ActionButton, ItemRow, SectionCard, SwitchRow } from '../../widgets';
import { describeConflict } from '../sync';

const NAMES_AT_A_TIME = 20;

const OfferGroup = ({ group, offers, accepted, onChange, isBusy }) => {
  const { t } = useTranslation('backup');
  const showContext = useShowContext();
  const [shownCount, setShownCount] = useState(NAMES_AT_A_TIME);

  const accept = (some, isOn) => {
    const keys = new Set(accepted);
    some.forEach(({ key }) => (isOn ? keys.add(key) : keys.delete(key)));
    onChange(keys);
  };
  const detailOf = ({ saved, cell, value, field, row, position }) => {
    if (cell) {
      const copy = { cell, record: recordOfCell(saved, cell, value) };
      const { field: label, sides } = describeConflict(copy, showContext);
      return t('clearedValue', { label, text: sides[1].text });
    }
    if (!row) return undefined;
    if (group === 'photos') {
      return joinParts(t('common:photos.numbered', { number: position + 1 }), row.caption);
    }
    return row.title ?? showRow(field, row, showContext);
  };

  const [only] = offers.length === 1 ? offers : [];
  const title = t([`bringBack.${group}`, 'bringBack.rows'], { count: offers.length });
  const detail = only && joinParts(only.title, detailOf(only));

  return (
    <>
      <SwitchRow
        title={title}
        detail={detail}
        accessibilityHint={detail}
        isOn={offers.every(({ key }) => accepted.has(key))}
        isDisabled={isBusy}
        onChange={isOn => accept(offers, isOn)}
      />
      {offers.slice(0, only ? 0 : shownCount).map(offer => (
        <ItemRow
          key={offer.key}
          isInCard
          title={offer.title}
          subtitle={detailOf(offer)}
          isChecked={accepted.has(offer.key)}
          isDisabled={isBusy}
          onPress={() => accept([offer], !accepted.has(offer.key))}
        />
      ))}
      {offers.length > shownCount && (
        <ActionButton
          variant="plain"
          title={t('showMore', { count: offers.length - shownCount })}
          onPress={() => setShownCount(shownCount + NAMES_AT_A_TIME)}
        />
      )}
    </>
  );
};

OfferGroup.propTypes = {
  group: PropTypes.string.isRequired,
  offers: PropTypes.array.isRequired,
  accepted: PropTypes.instanceOf(Set).isRequired,
  onChange: PropTypes.func.isRequired,
  isBusy: PropTypes.bool,
};

/** Names what has been deleted, removed or cleared since the backup, to bring back singly or by kind. */
export const BringBackOffers = ({ offers, ...props }) => {
  const { t } = useTranslation('backup');
  const groups = useMemo(() => {
    const isPart = ({ row, cell }) => !!(row || cell);
    const recordsFirst = [...offers.filter(offer => !isPart(offer)), ...offers.filter(isPart)];
    return [...groupInto(recordsFirst, ({ group }) => group)];
  }, [offers]);
  return (
    <SectionCard title={t('deletedSince')}>
      {groups.map(([group, itsOffers]) => (
        <OfferGroup key={group} group={group} offers={itsOffers} {...props} />
      ))}
    </SectionCard>
  );
};

BringBackOffers.propTypes = { offers: PropTypes.array.isRequired };
