import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowContext } from '../../hooks';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, FieldFrame, SectionCard, Segments } from '../../widgets';
import { describeConflict } from '../sync';

const SHOWN_AT_A_TIME = 10;
const SIDES = ['sheet', 'backup'];

/** Shows the imported values that differ in the backup, and asks once which side is newer. */
export const NewerSideQuestion = ({ copies, findMerged, value, isMissing, onChange }) => {
  const { t } = useTranslation('backup', { keyPrefix: 'newerSide' });
  const context = { ...useShowContext(), find: findMerged };
  const [shownCount, setShownCount] = useState(SHOWN_AT_A_TIME);

  const renderDifference = copy => {
    const { title, field, sides: [inBackup, inSheet] = [] } = describeConflict(copy, context);
    return (
      <View key={copy.id}>
        <AppText variant="name">{joinParts(title, field)}</AppText>
        {!!inSheet && <AppText numberOfLines={4}>{t('inSheet', inSheet)}</AppText>}
        {!!inBackup && <AppText numberOfLines={4}>{t('inBackup', inBackup)}</AppText>}
      </View>
    );
  };

  return (
    <SectionCard isPadded title={t('title', { count: copies.length })}>
      <FieldFrame label={t('question')} hint={t('hint')} error={isMissing ? t('missing') : ''}>
        <Segments
          label={t('question')}
          options={SIDES.map(side => ({ value: side, label: t(side) }))}
          value={value ?? ''}
          onChange={onChange}
        />
      </FieldFrame>
      {copies.slice(0, shownCount).map(renderDifference)}
      {copies.length > shownCount && (
        <ActionButton
          variant="plain"
          title={t('showMore', { count: copies.length - shownCount })}
          onPress={() => setShownCount(shownCount + SHOWN_AT_A_TIME)}
        />
      )}
    </SectionCard>
  );
};

NewerSideQuestion.propTypes = {
  copies: PropTypes.array.isRequired,
  findMerged: PropTypes.func.isRequired,
  value: PropTypes.oneOf(SIDES),
  isMissing: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
