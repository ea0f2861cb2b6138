import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectStatistics } from '../../selectors';
import { EqualColumns, FigureCard, PhotoStrip, ScrollBody } from '../../widgets';
import { pictureOf } from '../shared';
import { MoneyCard } from './MoneyCard';

const PHOTO_COLUMNS = 5;
const LEAST_COUNT_WIDTH = 80;
// An amount must not break, so cards that hold a long one stack.
const AMOUNT_WIDTH = { padding: 30, perCharacter: 12, least: 130 };

export const Statistics = () => {
  const { t } = useTranslation('reports');
  const money = useMoney();
  const { gaps, afterFees, pictured, ...figures } = useSelector(selectStatistics);
  const longestAmount = Math.max(...Object.keys(gaps).map(key => money(figures[key])?.length ?? 0));
  const amountWidth = Math.max(
    AMOUNT_WIDTH.least,
    AMOUNT_WIDTH.padding + AMOUNT_WIDTH.perCharacter * longestAmount
  );

  const countCard = (key, children) => (
    <FigureCard label={t(`statistics.${key}`)} value={formatNumber(figures[key])}>
      {children}
    </FigureCard>
  );
  const moneyCard = (key, caption) => (
    <MoneyCard
      label={t(`statistics.${key}`)}
      total={figures[key]}
      gaps={gaps[key]}
      caption={caption}
    />
  );

  return (
    <ScrollBody>
      <EqualColumns minWidth={amountWidth}>
        {countCard(
          'owned',
          pictured.length > 0 && (
            <PhotoStrip pictures={pictured.map(pictureOf)} columns={PHOTO_COLUMNS} />
          )
        )}
      </EqualColumns>
      <EqualColumns minWidth={amountWidth}>
        {moneyCard('spent')}
        {moneyCard('appraised')}
      </EqualColumns>
      <EqualColumns minWidth={amountWidth}>
        {countCard('sold')}
        {moneyCard(
          'received',
          afterFees === undefined ? undefined : t('sold.afterFees', { amount: money(afterFees) })
        )}
      </EqualColumns>
      <EqualColumns minWidth={LEAST_COUNT_WIDTH}>
        {countCard('looks')}
        {countCard('travel')}
        {countCard('wishes')}
      </EqualColumns>
    </ScrollBody>
  );
};
