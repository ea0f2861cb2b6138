import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { SectionCard, SwitchRow } from '../../widgets';

/** Which of a workbook's sheets to import. `chosen` holds their positions, in order. */
export const SheetChoice = ({ sheets, chosen, onChange }) => {
  const { t } = useTranslation('csv');
  if (sheets.length < 2) return null;
  const onSwitch = (index, isOn) =>
    onChange([...sheets.keys()].filter(at => (at === index ? isOn : chosen.includes(at))));

  return (
    <SectionCard title={t('sheets.title')}>
      {sheets.map(({ name, rowCount }, index) => (
        <SwitchRow
          key={name}
          title={name}
          detail={t('sheets.rows', { count: rowCount })}
          isOn={chosen.includes(index)}
          onChange={isOn => onSwitch(index, isOn)}
        />
      ))}
    </SectionCard>
  );
};

SheetChoice.propTypes = {
  sheets: PropTypes.array.isRequired,
  chosen: PropTypes.arrayOf(PropTypes.number).isRequired,
  onChange: PropTypes.func.isRequired,
};
