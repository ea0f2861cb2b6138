import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { looksWithPerson, selectLooks } from '../../selectors';
import { foldText } from '../../utilities';
import { SectionCard } from '../../widgets';
import { LatestLooks } from './LatestLooks';

/** For a person's page: what the user last wore in their company. */
export const LastWornWith = ({ personKey }) => {
  const { t } = useTranslation('looks');
  const all = useSelector(selectLooks);
  const looks = useMemo(() => looksWithPerson(all, personKey), [all, personKey]);
  if (looks.length === 0) return null;

  const name = looks[0].people.find(person => foldText(person) === personKey);
  return (
    <SectionCard title={t('lastWornWith', { name })}>
      <LatestLooks looks={looks} most={1} params={{ person: name }} />
    </SectionCard>
  );
};

LastWornWith.propTypes = { personKey: PropTypes.string.isRequired };
