import PropTypes from 'prop-types';
import { memo } from 'react';

import { translate } from '../../../localization';
import { canWearAgain } from '../../../records';
import { joinParts } from '../../../utilities';
import { ActionButton } from '../../../widgets';
import { CardFrame } from '../CardFrame';
import { describeCompany, headingOfLook } from '../lookText';
import { usePiecesOf } from '../usePiecesOf';

export const LookCard = memo(({ look, today, onOpen, onWearAgain }) => {
  const pieces = usePiecesOf(look);
  // The heading of the card's month has the year.
  const { title, date } = headingOfLook(look, look.dateWorn);
  return (
    <CardFrame
      {...{ look, pieces, title, onOpen }}
      facts={joinParts(date, look.occasion, describeCompany(look))}
      action={
        canWearAgain(look, pieces, today) && (
          <ActionButton
            variant="plain"
            title={translate('looks:wearAgain')}
            accessibilityHint={title}
            onPress={() => onWearAgain(look)}
          />
        )
      }
    />
  );
});

LookCard.propTypes = {
  look: PropTypes.object.isRequired,
  today: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
  onWearAgain: PropTypes.func.isRequired,
};
