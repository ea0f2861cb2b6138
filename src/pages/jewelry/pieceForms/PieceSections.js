import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { PIECE_FORM_FIELDS } from '../../../records';
import { SectionCard } from '../../../widgets';
import { GiftFormSection, memoFormPart, OptionalSection, RowsField } from '../../shared';
import { MoreDetails } from './MoreDetails';

const PURCHASE_LAYOUT = [['purchasePrice', 'purchaseDate'], ['purchaseStore']];
const GEMSTONE_LAYOUT = [['type'], ['count', 'carat'], ['color', 'cut', 'clarity']];

/** The fields that the form shows from the start. Every other one is in a section. */
export const BASICS_LAYOUT = [['name'], ['categoryId', 'locationId'], ['designer', 'material']];

const SECTION_KEYS = PIECE_FORM_FIELDS.map(({ key }) => key).filter(
  key => key !== 'photos' && !BASICS_LAYOUT.flat().includes(key)
);

const Gemstones = memoFormPart(
  () => ['gemstones'],
  ({ form }) => {
    const { t } = useTranslation('piece');
    return (
      <RowsField
        form={form}
        fieldKey="gemstones"
        layout={GEMSTONE_LAYOUT}
        nameOf={number => t('form.gemstone', { number })}
        addLabel={t('form.addGemstone')}
      />
    );
  }
);

/** The parts of a piece's form that stay closed until they are used, as rows of one card. */
export const PieceSections = memoFormPart(
  () => SECTION_KEYS,
  ({ form, isMoreOpen, onMoreOpenChange }) => {
    const { t } = useTranslation('piece');
    return (
      <SectionCard>
        <OptionalSection
          title={t('form.purchase')}
          clearQuestion={t('form.clearPurchase')}
          form={form}
          layout={PURCHASE_LAYOUT}
        />
        <GiftFormSection form={form} />
        <Gemstones form={form} />
        <MoreDetails form={form} isOpen={isMoreOpen} onOpenChange={onMoreOpenChange} />
      </SectionCard>
    );
  }
);

PieceSections.propTypes = {
  form: PropTypes.object.isRequired,
  isMoreOpen: PropTypes.bool.isRequired,
  onMoreOpenChange: PropTypes.func.isRequired,
};
