import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../widgets';

/** Which pieces a form is about, and what saving it does. Falsy hints are left out. */
export const FormSubject = ({ pieces, hints }) => {
  const { t } = useTranslation();
  const hint = hints.filter(Boolean).join(' ');
  return (
    <>
      <AppText variant="figure">
        {pieces.length === 1 ? pieces[0].name : t('pieces', { count: pieces.length })}
      </AppText>
      {!!hint && <AppText tone="quiet">{hint}</AppText>}
    </>
  );
};

FormSubject.propTypes = { pieces: PropTypes.array.isRequired, hints: PropTypes.array.isRequired };
