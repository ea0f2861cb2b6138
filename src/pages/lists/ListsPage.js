import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../routes';
import { ViewsPage } from '../shared';
import { TravelList } from './TravelList';
import { WishList } from './WishList';

const VIEWS = { travel: TravelList, wish: WishList };

const isAboutWish = ({ name, params }) => name === ROUTES.wishForm || !!params?.wishId;

/** Under a wish's form that is resumed after a restart, this tab starts on the wish list. */
export const ListsPage = () => {
  const openPages = useNavigation().getParent().getState().routes;
  const firstView = openPages.some(isAboutWish) ? 'wish' : 'travel';
  return <ViewsPage namespace="lists" views={VIEWS} firstView={firstView} hasAddButton />;
};
