import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { isGift } from '../../records';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, checkboxRole, FactRow, IconAction, ItemRow } from '../../widgets';
import { tagOf } from '../shared';

/** One row of the sheet, with a tick to take or leave it. A tap shows every field of its piece. */
export const PreviewRow = ({ row, fate, text, isOpen, onOpen, onFate, ...props }) => {
  const { t } = useTranslation('csv');
  const { piece, kind, place, pictures } = row;
  const title = text.titleOf(row);
  const isTaken = fate !== 'skip';
  const showsChanges = kind === 'changed' && fate !== 'add';
  const isAgainstItsKind = kind === 'new' ? fate === 'skip' : fate === 'add';
  const fateWhenTicked = kind === 'changed' ? 'update' : 'add';

  return (
    <View>
      <ItemRow
        {...props}
        title={title}
        subtitle={joinParts(
          t('rows.place', { place }),
          isAgainstItsKind ? t(`rows.fates.${fate}`) : t(`rows.kinds.${kind}`),
          piece && isGift(piece) && t('rows.gift'),
          piece && pictures && t('rows.photos', { count: pictures.length })
        )}
        {...(piece && {
          figure: showsChanges ? undefined : text.priceOf(piece),
          tag: showsChanges ? undefined : tagOf(piece),
          'aria-expanded': isOpen,
          onPress: () => onOpen(isOpen ? undefined : row.id),
          accessory: (
            <IconAction
              {...checkboxRole(isTaken)}
              icon={isTaken ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isTaken ? 'accent' : 'quiet'}
              label={t(showsChanges ? 'rows.update' : 'rows.include', { place, title })}
              onPress={() => onFate([row], isTaken ? 'skip' : fateWhenTicked)}
            />
          ),
        })}
      >
        {showsChanges &&
          text.changesOf(row).map(change => (
            <AppText key={change} variant="small">
              {change}
            </AppText>
          ))}
      </ItemRow>
      {isOpen && (
        <View style={styles.facts}>
          {text.factsOf(piece).map(({ label, value }) => (
            <FactRow key={label} label={label} value={value} />
          ))}
          {showsChanges && (
            <ActionButton title={t('rows.addAsNew')} onPress={() => onFate([row], 'add')} />
          )}
        </View>
      )}
    </View>
  );
};

PreviewRow.propTypes = {
  row: PropTypes.object.isRequired,
  fate: PropTypes.oneOf(['add', 'update', 'skip']).isRequired,
  text: PropTypes.object.isRequired,
  isOpen: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
  onFate: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACE.small, paddingBottom: SPACE.small },
});
