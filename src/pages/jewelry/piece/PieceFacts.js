import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShowContext } from '../../../hooks';
import { formatNumber } from '../../../localization';
import { DESCRIPTION_FIELDS, showValue } from '../../../records';
import { selectLabels } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { AppText, FactRow, SectionCard } from '../../../widgets';

/** The gemstones, measurements and notes. What is empty stays out of sight. */
export const PieceFacts = ({ piece }) => {
  const { t } = useTranslation('piece');
  const labels = useSelector(selectLabels);
  const showContext = useShowContext();
  const measured = (value, unit) => value && t(`units.${unit}`, { value: formatNumber(value) });

  const facts = Object.entries({
    collectionId: labels.collection.byId.get(piece.collectionId)?.name,
    size: piece.size,
    lengthValue: measured(piece.lengthValue, piece.lengthUnit ?? 'none'),
    weight: measured(piece.weightGrams, 'grams'),
    ...Object.fromEntries(
      DESCRIPTION_FIELDS.map(field => [field.key, showValue(field, piece, showContext)])
    ),
  }).filter(([, value]) => value);

  const describeStone = ({ count, carat, color, cut, clarity }) =>
    joinParts(measured(carat, count > 1 ? 'totalCarat' : 'carat'), color, cut, clarity);

  return (
    <>
      {piece.gemstones?.length > 0 && (
        <SectionCard title={t('fields:labels.gemstones')}>
          {piece.gemstones.map((stone, at) => (
            <FactRow
              key={stone.id ?? at}
              isNamed
              label={t('stones', { type: stone.type, number: stone.count })}
              value={describeStone(stone)}
            />
          ))}
        </SectionCard>
      )}
      {facts.length > 0 && (
        <SectionCard title={t('description')}>
          {facts.map(([key, value]) => (
            <FactRow key={key} label={t(`fields:labels.${key}`)} value={value} />
          ))}
        </SectionCard>
      )}
      {['details', 'notes']
        .filter(key => piece[key])
        .map(key => (
          <SectionCard key={key} isPadded title={t(`fields:labels.${key}`)}>
            <AppText selectable>{piece[key]}</AppText>
          </SectionCard>
        ))}
    </>
  );
};

PieceFacts.propTypes = { piece: PropTypes.object.isRequired };
