import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMoney } from '../../localization';
import { selectLabels } from '../../selectors';
import { joinParts } from '../../utilities';
import { FactRow, ItemRow, SectionCard } from '../../widgets';
import { pictureOf, tagOf } from '../shared';
import { plannedFactsOf } from './plannedFacts';

const PIECES_SHOWN = 3;

/** The first pieces as they will be saved. A tap shows every field of one. */
export const FirstPieces = ({ plan: { pieces, labels: newLabels, currency } }) => {
  const { t } = useTranslation('csv');
  const labels = useSelector(selectLabels);
  const [openId, setOpenId] = useState(null);
  if (pieces.length === 0) return null;

  const labelNameOf = (type, id) =>
    id && (labels[type].byId.get(id) ?? newLabels.find(label => label.id === id))?.name;
  const money = amount => (amount === undefined ? undefined : formatMoney(amount, currency));

  return (
    <SectionCard title={t('firstPieces')}>
      {pieces.slice(0, PIECES_SHOWN).map((piece, index) => {
        const isOpen = piece.id === openId;
        return (
          <Fragment key={piece.id}>
            <ItemRow
              isInCard
              index={index}
              picture={pictureOf(piece)}
              title={piece.name}
              subtitle={joinParts(piece.designer, labelNameOf('location', piece.locationId))}
              figure={money(piece.purchasePrice)}
              tag={tagOf(piece)}
              caption={t(isOpen ? 'hideFields' : 'showFields')}
              captionTone="accent"
              aria-expanded={isOpen}
              onPress={() => setOpenId(isOpen ? null : piece.id)}
            />
            {isOpen &&
              plannedFactsOf(piece, { labelNameOf, money }).map(({ key, label, value }) => (
                <FactRow key={key} label={label} value={value} />
              ))}
          </Fragment>
        );
      })}
    </SectionCard>
  );
};

FirstPieces.propTypes = { plan: PropTypes.object.isRequired };
