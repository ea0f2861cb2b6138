import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, themedStyles } from '../../globalStyles';
import { isGift } from '../../records';
import { joinParts } from '../../utilities';
import { ActionButton, checkboxRole, FactRow, IconAction, ItemRow } from '../../widgets';
import { tagOf } from '../shared';
import { RowChange } from './RowChange';

const stateOf = (row, isTaken) => {
  if (row.stored || isTaken === (row.kind === 'new')) return `rows.kinds.${row.kind}`;
  return isTaken ? 'rows.added' : 'rows.leftOut';
};

/** One row of the sheet, with a tick to take or leave it. A tap shows every field of its piece. */
export const PreviewRow = ({
  row,
  index,
  plan,
  text,
  isOpen,
  onOpen,
  onTick,
  onMatch,
  ...props
}) => {
  const { t } = useTranslation('csv');
  const styles = useStyles();
  const { piece, kind, place, photoNames, changes = [] } = row;
  const title = text.titleOf(row);
  const isTaken = plan.isTaken(row);
  const isChanged = kind === 'changed';

  return (
    <View style={index % 2 === 1 ? styles.striped : styles.plain}>
      <ItemRow
        {...props}
        index={index}
        title={title}
        picture={photoNames && { name: photoNames[0] }}
        subtitle={joinParts(
          t('rows.place', { place }),
          t(stateOf(row, isTaken)),
          piece && isGift(piece) && t('rows.gift'),
          photoNames?.length > 1 && t('rows.photos', { count: photoNames.length })
        )}
        {...(piece && {
          figure: isChanged ? undefined : text.priceOf(piece),
          tag: isChanged ? undefined : tagOf(piece),
          'aria-expanded': isOpen,
          onPress: () => onOpen(isOpen ? undefined : row.id),
          accessory: !row.stored && (
            <IconAction
              {...checkboxRole(isTaken)}
              icon={isTaken ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isTaken ? 'accent' : 'quiet'}
              label={t('rows.include', { place, title })}
              onPress={() => onTick([row], !isTaken)}
            />
          ),
        })}
      />
      {changes.map(change => (
        <RowChange
          key={change.id}
          {...{ change, onTick }}
          text={text.changeOf(row, change)}
          isAccepted={plan.isAccepted(change)}
        />
      ))}
      {isOpen && (
        <View style={styles.facts}>
          {text.factsOf(piece).map(({ label, value }) => (
            <FactRow key={label} label={label} value={value} />
          ))}
          {!!onMatch && (
            <ActionButton
              variant="plain"
              title={t('rows.whichPiece')}
              onPress={() => onMatch(row)}
            />
          )}
        </View>
      )}
    </View>
  );
};

PreviewRow.propTypes = {
  row: PropTypes.object.isRequired,
  index: PropTypes.number.isRequired,
  plan: PropTypes.object.isRequired,
  text: PropTypes.object.isRequired,
  isOpen: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
  onTick: PropTypes.func.isRequired,
  onMatch: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  plain: { backgroundColor: colors.card },
  striped: { backgroundColor: colors.stripe },
  facts: { paddingHorizontal: SPACE.small, paddingBottom: SPACE.small },
}));
