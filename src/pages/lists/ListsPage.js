import { ViewsPage } from '../shared';
import { TravelList } from './TravelList';
import { WishList } from './WishList';

const VIEWS = { travel: TravelList, wish: WishList };

export const ListsPage = () => <ViewsPage namespace="lists" views={VIEWS} hasAddButton />;
